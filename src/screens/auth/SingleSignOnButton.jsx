import { Button } from '../../components/common';
import useServices from '../../hooks/useServices';

export default function SingleSignOnButton() {
  const { singleSignOn } = useServices();

  return (
    <Button
      variant="quiet"
      label="Use single sign-on"
      onPress={singleSignOn.signIn}
    />
  );
}

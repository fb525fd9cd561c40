import { Button, WashCard } from '../../components/common';
import useServices from '../../hooks/useServices';

export default function RestoreFailedScreen() {
  const { session } = useServices();

  return (
    <WashCard
      icon="alert-circle-outline"
      title="Your account did not load"
      message="Nothing is lost. Check your connection, then try again."
    >
      <Button label="Try again" onPress={session.restore} />
      <Button
        label="Sign in again"
        variant="quiet"
        onPress={() => session.signOut({ voluntary: false })}
      />
    </WashCard>
  );
}

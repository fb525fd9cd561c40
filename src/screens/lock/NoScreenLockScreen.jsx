import { Button, WashCard } from '../../components/common';
import useDevice from '../../hooks/useDevice';

export default function NoScreenLockScreen() {
  const { links } = useDevice();

  return (
    <WashCard
      icon="shield-lock-outline"
      title="Set a screen lock to continue"
      message="Chicory holds health records, so this phone needs a passcode, PIN or pattern. Add one in the phone’s settings, then come back."
    >
      <Button label="Open settings" onPress={links.openSecuritySettings} />
    </WashCard>
  );
}

import { useEffect } from 'react';
import { Button, Notice, WashCard } from '../../components/common';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';

export default function LockScreen() {
  const { lock, session } = useServices();
  const triesLeft = useServiceState(lock, state => state.triesLeft);
  const tries = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;

  useEffect(() => {
    lock.unlock();
  }, [lock]);

  return (
    <WashCard
      icon="lock-outline"
      title="Chicory is locked"
      message="Unlock with your face, fingerprint or screen lock."
    >
      {triesLeft !== null && (
        <Notice
          tone="amber"
          icon="alert-outline"
          message={`${tries} left before you are signed out.`}
        />
      )}
      <Button label="Unlock" icon="fingerprint" onPress={lock.unlock} />
      <Button
        label="Sign in with a password"
        variant="quiet"
        // Whoever holds a locked phone must not be able to delete unsent work.
        onPress={() => session.signOut({ voluntary: false })}
      />
    </WashCard>
  );
}

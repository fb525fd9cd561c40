import { Button, ConfirmSheet } from '../../components/common';
import useSignOut from '../../hooks/useSignOut';

function warningFor(count) {
  return count === 1
    ? '1 note, message or recording is only on this phone. Signing out deletes it for good.'
    : `${count} notes, messages or recordings are only on this phone. Signing out deletes them for good.`;
}

export default function SignOutButton() {
  const { signOut, unsentCount, isAsking, cancel, confirm } = useSignOut();

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="softDanger"
        onPress={signOut}
      />
      <ConfirmSheet
        visible={isAsking}
        title="Some work has not been sent"
        message={warningFor(unsentCount)}
        confirmLabel="Delete and sign out"
        cancelLabel="Stay signed in"
        danger
        onConfirm={confirm}
        onClose={cancel}
      />
    </>
  );
}

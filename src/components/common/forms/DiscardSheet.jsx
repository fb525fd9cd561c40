import ConfirmSheet from '../sheets/ConfirmSheet';

export default function DiscardSheet({ visible, onDiscard, onClose }) {
  return (
    <ConfirmSheet
      visible={visible}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

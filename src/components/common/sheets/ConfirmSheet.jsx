import Button from '../Button';
import Column from '../Column';
import Text from '../Text';
import Sheet from './Sheet';

export default function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  disabled,
  needsNetwork,
  onConfirm,
  onClose,
  children,
}) {
  async function confirm() {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
      <Column gap="xs">
        <Button
          variant={danger ? 'danger' : 'main'}
          label={confirmLabel}
          disabled={disabled}
          needsNetwork={needsNetwork}
          onPress={confirm}
        />
        <Button variant="quiet" label={cancelLabel} onPress={onClose} />
      </Column>
    </Sheet>
  );
}

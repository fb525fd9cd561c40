import { useEffect, useState } from 'react';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import DiscardSheet from './DiscardSheet';
import Form from './Form';
import FormError from './FormError';

/** A short form in a sheet. It asks before edits are left behind, and opens afresh. */
export default function FormSheet({
  visible,
  title,
  form,
  submitLabel,
  danger,
  footer,
  onClose,
  children,
}) {
  const [isAsking, setAsking] = useState(false);
  const { reset, isEdited } = form;

  useEffect(() => {
    if (!visible) {
      reset(undefined, { keepDirtyValues: false });
    }
  }, [visible, reset]);

  return (
    <>
      <Sheet
        visible={visible}
        title={title}
        canSwipeAway={!isEdited}
        onClose={isEdited ? () => setAsking(true) : onClose}
      >
        <Form form={form}>
          {children}
          <FormError />
          {footer}
          <Button
            variant={danger ? 'danger' : 'main'}
            label={submitLabel}
            busy={form.isSaving}
            needsNetwork
            onPress={form.submit}
          />
        </Form>
      </Sheet>
      <DiscardSheet
        visible={isAsking}
        onDiscard={onClose}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

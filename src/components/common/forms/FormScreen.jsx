import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../Button';
import Screen from '../Screen';
import DiscardSheet from './DiscardSheet';
import Form from './Form';
import FormError from './FormError';

/** A screen that is one form. It asks before edits are left behind, unless they are `saved`. */
export default function FormScreen({
  form,
  submitLabel,
  saved,
  footer,
  children,
  ...props
}) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);

  usePreventRemove(form.isEdited && !form.isSaving && !saved, ({ data }) =>
    setWayOut(data.action),
  );

  return (
    <Form form={form}>
      <Screen
        footer={
          <>
            <FormError />
            {footer}
            <Button
              label={submitLabel}
              busy={form.isSaving}
              needsNetwork
              onPress={form.submit}
            />
          </>
        }
        {...props}
      >
        {children}
      </Screen>
      <DiscardSheet
        visible={wayOut !== null}
        onDiscard={() => navigation.dispatch(wayOut)}
        onClose={() => setWayOut(null)}
      />
    </Form>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  FormScreen,
  Notice,
  toast,
} from '../../../components/common';

/** The screen around a catalog entry's fields, with what removes it or brings it back. */
export default function EntryForm({
  noun,
  entry,
  form,
  save,
  remove,
  removalMessage,
  children,
}) {
  const navigation = useNavigation();
  const [isRemoving, setRemoving] = useState(false);
  const isRetired = entry?.active === false;

  async function removeEntry() {
    const { retired } = await remove(entry.id).unwrap();
    toast.success(
      retired
        ? `This ${noun} is in use, so it was retired`
        : `The ${noun} was removed`,
    );
    navigation.goBack();
  }

  async function restore() {
    await save({ id: entry.id, version: entry.version, active: true }).unwrap();
    toast.success(`This ${noun} is back in use`);
  }

  return (
    <FormScreen
      title={`${entry ? 'Edit' : 'New'} ${noun}`}
      form={form}
      submitLabel={`Save ${noun}`}
      saved={isRemoving}
    >
      {isRetired && (
        <Notice
          tone="grey"
          icon="archive-outline"
          title="Retired"
          message="It stays on the records that have it, and is not offered for new ones."
          action={{
            label: 'Use it again',
            needsNetwork: true,
            onPress: restore,
          }}
        />
      )}
      {children}
      {entry && !isRetired && (
        <Button
          variant="softDanger"
          label={`Remove ${noun}`}
          needsNetwork
          onPress={() => setRemoving(true)}
        />
      )}
      <ConfirmSheet
        visible={isRemoving}
        title={`Remove this ${noun}?`}
        message={removalMessage}
        confirmLabel="Remove"
        danger
        needsNetwork
        onConfirm={removeEntry}
        onClose={() => setRemoving(false)}
      />
    </FormScreen>
  );
}

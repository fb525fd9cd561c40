import { locationFields } from '@chicory/domain/schemas/catalog';
import { Card, SwitchField, TextField } from '../../../components/common';
import {
  useRemoveLocationMutation,
  useSaveLocationMutation,
} from '../../../store/catalogApi';
import { useGetLocationsQuery } from '../../../store/practiceApi';
import EntryForm from './EntryForm';
import useEntryForm from './useEntryForm';

export default function LocationFormScreen({ route }) {
  const location = useGetLocationsQuery().data?.find(
    ({ id }) => id === route.params?.id,
  );
  const [save] = useSaveLocationMutation();
  const [remove] = useRemoveLocationMutation();

  const form = useEntryForm({
    entry: location,
    schema: locationFields,
    values: {
      name: location?.name ?? '',
      address: location?.address ?? '',
      isVirtual: location?.isVirtual ?? false,
    },
    save,
    savedMessage: 'Location saved',
  });

  return (
    <EntryForm
      noun="location"
      entry={location}
      form={form}
      save={save}
      remove={remove}
      removalMessage="It can no longer be booked. Visits that are already booked here stay as they are."
    >
      <Card>
        <TextField
          name="name"
          label="Name"
          placeholder="Main Street clinic"
          autoCapitalize="words"
        />
        <SwitchField
          name="isVirtual"
          label="Video visits"
          hint="Clients join from a link"
        />
        {!form.watch('isVirtual') && (
          <TextField
            name="address"
            label="Address"
            autoCapitalize="words"
            multiline
            optional
          />
        )}
      </Card>
    </EntryForm>
  );
}

import { hoursFields } from '@chicory/domain/schemas/availability';
import { MONDAY_TO_SUNDAY, WEEKDAY_NAMES } from '@chicory/domain/weekdays';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import {
  Button,
  FieldPair,
  FormSheet,
  ManyChipsField,
  SelectField,
  TimeField,
  toast,
} from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import {
  useAddHoursMutation,
  useRemoveHoursMutation,
  useUpdateHoursMutation,
} from '../../../store/availabilityApi';
import { useGetLocationsQuery } from '../../../store/practiceApi';
import choicesOf from '../choicesOf';

const DAYS = MONDAY_TO_SUNDAY.map(weekday => ({
  value: weekday,
  label: WEEKDAY_NAMES[weekday].slice(0, 3),
}));

/** Adds the hours in `draft`, or changes the `stored` span that it came from. */
export default function HoursSheet({ memberId, draft, stored, onClose }) {
  const [newId] = useState(() => uuid());
  const { data: locations } = useGetLocationsQuery();
  const [addHours] = useAddHoursMutation();
  const [updateHours] = useUpdateHoursMutation();
  const [removeHours] = useRemoveHoursMutation();

  const form = useAppForm({
    schema: hoursFields,
    defaultValues: draft,
    version: stored?.version,
    async onSubmit({ weekdays, ...span }) {
      const saving = stored
        ? updateHours({ id: stored.id, version: stored.version, ...span })
        : addHours({ id: newId, memberId, weekdays, ...span });
      await saving.unwrap();
      toast.success('Hours saved');
      onClose();
    },
  });

  async function remove() {
    await removeHours(stored.id).unwrap();
    toast.success('Hours removed');
    onClose();
  }

  return (
    <FormSheet
      visible
      title={stored ? `${WEEKDAY_NAMES[stored.weekday]} hours` : 'Add hours'}
      form={form}
      submitLabel="Save hours"
      footer={
        stored && (
          <Button
            variant="softDanger"
            label="Remove these hours"
            needsNetwork
            onPress={remove}
          />
        )
      }
      onClose={onClose}
    >
      {!stored && (
        <ManyChipsField name="weekdays" label="Days" options={DAYS} />
      )}
      <FieldPair>
        <TimeField name="start" label="From" />
        <TimeField name="end" label="Until" openAt={form.watch('start')} />
      </FieldPair>
      <SelectField
        name="locationId"
        label="Location"
        options={choicesOf(locations, draft.locationId, 'Any location')}
      />
    </FormSheet>
  );
}

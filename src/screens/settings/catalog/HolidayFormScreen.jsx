import { holidayFields } from '@chicory/domain/schemas/catalog';
import {
  Card,
  DateField,
  SelectField,
  TextField,
} from '../../../components/common';
import {
  useRemoveHolidayMutation,
  useSaveHolidayMutation,
} from '../../../store/catalogApi';
import {
  useGetHolidaysQuery,
  useGetLocationsQuery,
} from '../../../store/practiceApi';
import choicesOf from '../choicesOf';
import EntryForm from './EntryForm';
import HolidayVisits from './HolidayVisits';
import useEntryForm from './useEntryForm';

export default function HolidayFormScreen({ route }) {
  const holiday = useGetHolidaysQuery().data?.find(
    ({ id }) => id === route.params?.id,
  );
  const { data: locations } = useGetLocationsQuery();
  const [save] = useSaveHolidayMutation();
  const [remove] = useRemoveHolidayMutation();

  const form = useEntryForm({
    entry: holiday,
    schema: holidayFields,
    values: {
      label: holiday?.label ?? '',
      date: holiday?.date ?? null,
      locationId: holiday?.locationId ?? null,
    },
    save,
    savedMessage: 'Holiday saved',
  });
  const [date, locationId] = form.watch(['date', 'locationId']);

  return (
    <EntryForm
      noun="holiday"
      entry={holiday}
      form={form}
      remove={remove}
      removalMessage="The day opens for booking again."
    >
      <Card>
        <TextField
          name="label"
          label="Name"
          placeholder="Family Day"
          autoCapitalize="words"
        />
        <DateField name="date" label="Date" />
        <SelectField
          name="locationId"
          label="Closed"
          options={choicesOf(locations, holiday?.locationId, 'All locations')}
        />
      </Card>
      {date && <HolidayVisits date={date} locationId={locationId} />}
    </EntryForm>
  );
}

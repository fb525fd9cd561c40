import { newException } from '@chicory/domain/schemas/availability';
import { v4 as uuid } from 'uuid';
import {
  ChipsField,
  DateField,
  FieldPair,
  FormSheet,
  TimeField,
  toast,
} from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import useToday from '../../../hooks/useToday';
import { useAddExceptionMutation } from '../../../store/availabilityApi';

const KINDS = [
  {
    value: 'daysOff',
    label: 'Days off',
    sets: { available: false, start: null, end: null },
  },
  {
    value: 'hoursOff',
    label: 'Hours off',
    sets: { available: false, start: '13:00', end: '17:00' },
  },
  {
    value: 'extraHours',
    label: 'Extra hours',
    sets: { available: true, start: '17:00', end: '19:00' },
  },
];

export default function ExceptionSheet({ memberId, onClose }) {
  const today = useToday();
  const [addException] = useAddExceptionMutation();

  const form = useAppForm({
    schema: newException,
    defaultValues: {
      id: uuid(),
      memberId,
      kind: KINDS[0].value,
      ...KINDS[0].sets,
      date: today,
      lastDate: today,
    },
    async onSubmit(exception) {
      await addException(exception).unwrap();
      toast.success('Exception saved');
      onClose();
    },
  });
  const [kind, available, date, lastDate] = form.watch([
    'kind',
    'available',
    'date',
    'lastDate',
  ]);

  function applyKind(picked) {
    const { sets } = KINDS.find(({ value }) => value === picked);
    Object.entries(sets).forEach(([name, value]) => form.setValue(name, value));
  }

  /** One day stays one day, and a run of days never ends before it starts. */
  function moveLastDay(first) {
    if (lastDate === date || lastDate < first) {
      form.setValue('lastDate', first);
    }
  }

  return (
    <FormSheet
      visible
      title="Add exception"
      form={form}
      submitLabel="Save exception"
      onClose={onClose}
    >
      <ChipsField
        name="kind"
        label="Change"
        options={KINDS}
        hint={!available && 'Visits that are already booked stay as they are.'}
        onPick={applyKind}
      />
      <FieldPair>
        <DateField
          name="date"
          label="First day"
          minimum={today}
          onPick={moveLastDay}
        />
        <DateField name="lastDate" label="Last day" minimum={date} />
      </FieldPair>
      {kind !== 'daysOff' && (
        <FieldPair>
          <TimeField name="start" label="From" />
          <TimeField name="end" label="Until" />
        </FieldPair>
      )}
    </FormSheet>
  );
}

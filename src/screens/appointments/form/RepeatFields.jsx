import { formatDate } from '@chicory/domain/dates';
import {
  MAX_REPEATS,
  MAX_WEEKS_APART,
  repeatDates,
} from '@chicory/domain/repeats';
import { useWatch } from 'react-hook-form';
import { SelectField } from '../../../components/common';

export const NO_REPEAT = { everyWeeks: 0, count: 6 };

const INTERVALS = Array.from({ length: MAX_WEEKS_APART + 1 }, (_, weeks) => ({
  value: weeks,
  label: ['Does not repeat', 'Every week'][weeks] ?? `Every ${weeks} weeks`,
}));

function countOptions(firstDate, everyWeeks) {
  return repeatDates(firstDate, { everyWeeks, count: MAX_REPEATS })
    .map((lastDate, index) => ({
      value: index + 1,
      label: `${index + 1} visits`,
      hint: `The last is on ${formatDate(lastDate)}`,
    }))
    .slice(1);
}

export default function RepeatFields() {
  const [date, everyWeeks, count] = useWatch({
    name: ['date', 'everyWeeks', 'count'],
  });
  const counts = everyWeeks > 0 && countOptions(date, everyWeeks);

  return (
    <>
      <SelectField name="everyWeeks" label="Repeat" options={INTERVALS} />
      {counts && (
        <SelectField
          name="count"
          label="Number of visits"
          options={counts}
          hint={counts.find(({ value }) => value === count).hint}
        />
      )}
    </>
  );
}

import { formatDate } from '@chicory/domain/dates';
import { useState } from 'react';
import useToday from '../../../hooks/useToday';
import DatePickerSheet from '../sheets/DatePickerSheet';
import PickerField from './PickerField';
import useField from './useField';

/** Holds a 'YYYY-MM-DD' date. While it is empty, the picker starts at `openAt` or today. */
export default function DateField({
  name,
  label,
  minimum,
  maximum,
  openAt,
  optional,
  onPick,
  ...props
}) {
  const { value, pick } = useField(name, onPick);
  const today = useToday();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <PickerField
        name={name}
        label={label}
        optional={optional}
        text={value && formatDate(value, 'MMM D, YYYY')}
        placeholder="Choose a date"
        icon="calendar-blank-outline"
        onPress={() => setOpen(true)}
        onClear={optional ? () => pick(null) : undefined}
        {...props}
      />
      <DatePickerSheet
        visible={isOpen}
        title={label}
        value={value || openAt || today}
        minimum={minimum}
        maximum={maximum}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

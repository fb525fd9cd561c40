import { useState } from 'react';
import DatePickerSheet from '../sheets/DatePickerSheet';
import PickerField from './PickerField';
import useField from './useField';

/** Holds an 'HH:mm' time. While it is empty, the picker starts at `openAt`. */
export default function TimeField({
  name,
  label,
  openAt = '09:00',
  onPick,
  ...props
}) {
  const { value, pick } = useField(name, onPick);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <PickerField
        name={name}
        label={label}
        text={value}
        icon="clock-outline"
        onPress={() => setOpen(true)}
        {...props}
      />
      <DatePickerSheet
        visible={isOpen}
        mode="time"
        title={label}
        value={value || openAt}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

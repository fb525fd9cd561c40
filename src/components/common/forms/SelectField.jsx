import { useState } from 'react';
import OptionSheet from '../sheets/OptionSheet';
import PickerField from './PickerField';
import useField from './useField';

export default function SelectField({
  name,
  label,
  options,
  empty,
  onPick,
  ...props
}) {
  const { value = null, pick } = useField(name, onPick);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <PickerField
        name={name}
        label={label}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
        {...props}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        empty={empty}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

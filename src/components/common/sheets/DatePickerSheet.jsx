import { useState } from 'react';
import useDevice from '../../../hooks/useDevice';
import Button from '../Button';
import Sheet from './Sheet';

function PickerWithDone({ value, onDone, ...props }) {
  const { DatePicker } = useDevice();
  const [draft, setDraft] = useState(value);
  return (
    <>
      <DatePicker value={draft} onChange={setDraft} {...props} />
      <Button label="Done" onPress={() => onDone(draft)} />
    </>
  );
}

/** Picks a 'YYYY-MM-DD' date or an 'HH:mm' time, in the platform's own dialog where it has one. */
export default function DatePickerSheet({
  visible,
  title,
  mode = 'date',
  onPick,
  onClose,
  ...props
}) {
  const { DatePicker } = useDevice();

  function pick(value) {
    onClose();
    onPick(value);
  }

  if (DatePicker.isDialog) {
    return visible ? (
      <DatePicker mode={mode} onChange={pick} onDismiss={onClose} {...props} />
    ) : null;
  }
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <PickerWithDone mode={mode} onDone={pick} {...props} />
    </Sheet>
  );
}

import { useState } from 'react';
import { Input } from '../../src/components/common/index.js';

const MODES = {
  date: {
    label: 'Date picker',
    format: 'YYYY-MM-DD',
    pattern: /^\d{4}-\d\d-\d\d$/,
  },
  time: {
    label: 'Time picker',
    format: 'HH:mm',
    pattern: /^([01]\d|2[0-3]):[0-5]\d$/,
  },
};

/** A text box in place of the phone's wheels. Like them, it reports only values in range. */
export default function DatePicker({
  mode,
  value,
  minimum,
  maximum,
  onChange,
}) {
  const { label, format, pattern } = MODES[mode];
  const [text, setText] = useState(value);

  function change(typed) {
    setText(typed);
    const isInRange =
      typed >= (minimum ?? typed) && typed <= (maximum ?? typed);
    if (pattern.test(typed) && isInRange) {
      onChange(typed);
    }
  }

  return (
    <Input
      aria-label={label}
      hint={format}
      value={text}
      onChangeText={change}
    />
  );
}

import { colors, radii, space, type } from '../../src/theme/index.js';

const LABELS = { date: 'Date picker', time: 'Time picker' };

const BOX = {
  ...type.input,
  padding: space.lg,
  border: `1px solid ${colors.inputOutline}`,
  borderRadius: radii.control,
};

/** The browser's own picker in place of the phone's. */
export default function BrowserDatePicker({
  mode,
  value,
  minimum,
  maximum,
  onChange,
}) {
  return (
    <input
      required
      type={mode}
      aria-label={LABELS[mode]}
      defaultValue={value}
      min={minimum}
      max={maximum}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={BOX}
    />
  );
}

import Chips from '../Chips';
import FieldFrame from './FieldFrame';
import useField from './useField';

export default function ChipsField({ name, label, options, onPick, ...frame }) {
  const { value, error, pick } = useField(name, onPick);

  return (
    <FieldFrame label={label} error={error} {...frame}>
      <Chips
        wrap
        label={label}
        options={options}
        value={value}
        onChange={pick}
      />
    </FieldFrame>
  );
}

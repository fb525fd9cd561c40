import { StyleSheet } from 'react-native';
import ToggleRow from '../ToggleRow';
import FieldFrame from './FieldFrame';
import useField from './useField';

export default function SwitchField({ name, style, ...props }) {
  const { value, error, onChange } = useField(name);
  return (
    <FieldFrame error={error} style={style}>
      <ToggleRow
        value={value}
        onChange={onChange}
        style={styles.row}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});

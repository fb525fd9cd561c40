import { StyleSheet } from 'react-native';
import SwitchMark from './SwitchMark';
import Touchable from './Touchable';

export default function Toggle({ label, value, onChange, disabled, style }) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
    >
      <SwitchMark value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
});

import SettingsRow from './SettingsRow';
import SwitchMark from './SwitchMark';

export default function ToggleRow({ label, value, onChange, ...props }) {
  return (
    <SettingsRow
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      right={<SwitchMark value={value} />}
      {...props}
    />
  );
}

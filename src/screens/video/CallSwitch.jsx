import CallButton from './CallButton';

const SWITCHES = {
  microphone: {
    label: 'Microphone',
    on: 'microphone',
    off: 'microphone-off',
    usual: true,
  },
  camera: { label: 'Camera', on: 'video', off: 'video-off', usual: true },
  speaker: {
    label: 'Speaker',
    on: 'volume-high',
    off: 'phone-in-talk',
    usual: true,
  },
  blur: { label: 'Background blur', on: 'blur', off: 'blur-off', usual: false },
  // Filling a phone's screen crops most of a laptop's wide picture.
  wholePicture: {
    label: 'Show the whole picture',
    on: 'arrow-expand',
    off: 'arrow-collapse',
    usual: false,
  },
};

export default function CallSwitch({ name, value, onChange, disabled }) {
  const { label, on, off, usual } = SWITCHES[name];
  return (
    <CallButton
      role="switch"
      aria-checked={value}
      label={label}
      icon={value ? on : off}
      lit={value !== usual}
      disabled={disabled}
      onPress={() => onChange(!value)}
    />
  );
}

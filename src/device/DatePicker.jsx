import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../theme';

// The pickers deal in instants. Held to UTC, they carry a plain date or time
// there and back without meeting the phone's zone or its clock changes.
const instantOf = (date, time) => new Date(`${date}T${time}:00Z`);

const MODES = {
  date: {
    // Given only a maximum, Android's dialog moves any earlier pick to 1970.
    earliest: '1900-01-01',
    toInstant: date => instantOf(date, '12:00'),
    fromInstant: instant => instant.toISOString().slice(0, 10),
  },
  time: {
    toInstant: time => instantOf('2000-01-01', time),
    fromInstant: instant => instant.toISOString().slice(11, 16),
  },
};

function pickerOptions({ mode, value, minimum, maximum, onChange }) {
  const { earliest, toInstant, fromInstant } = MODES[mode];
  const floor = minimum ?? earliest;
  return {
    mode,
    timeZoneName: 'UTC',
    value: toInstant(value),
    minimumDate: floor ? toInstant(floor) : undefined,
    maximumDate: maximum ? toInstant(maximum) : undefined,
    onValueChange: (event, instant) => onChange(fromInstant(instant)),
  };
}

// Opened once by hand: the library's component reopens, and so resets, its
// dialog whenever its parent renders.
function AndroidDialog({ onDismiss, ...props }) {
  const { mode } = props;
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerOptions(props),
      is24Hour: true,
      onDismiss,
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
AndroidDialog.isDialog = true;

function IosPicker(props) {
  const isTime = props.mode === 'time';
  return (
    <DateTimePicker
      {...pickerOptions(props)}
      display={isTime ? 'spinner' : 'inline'}
      // iOS takes its 24-hour wheel from the locale.
      locale={isTime ? 'en-GB' : undefined}
      themeVariant="light"
      accentColor={colors.brand}
      style={styles.picker}
    />
  );
}

export default Platform.OS === 'android' ? AndroidDialog : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

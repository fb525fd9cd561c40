import { formatDate, fromMinutes } from '@chicory/domain/dates';
import { DAY_MINUTES } from '@chicory/domain/spans';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import useOnline from '../../../hooks/useOnline';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { colors } from '../../../theme';
import instantAt from './instantAt';
import { boxOf, MINUTE_HEIGHT } from './measures';

/** Long enough that a scroll does not light up the slot it starts on. */
const PRESS_DELAY_MS = 80;

/** One column's empty slots, each of which starts a booking, over its shaded time off. */
export default function SlotColumn({
  date,
  practitioner,
  timeOff,
  slotMinutes,
}) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const online = useOnline();
  const minutes = Array.from(
    { length: DAY_MINUTES / slotMinutes },
    (_, index) => index * slotMinutes,
  );
  const day = formatDate(date, 'dddd MMMM D');
  const withWhom = practitioner ? ` with ${practitioner.name}` : '';

  function labelOf(minute) {
    const isOff = timeOff.some(({ from, to }) => from <= minute && minute < to);
    return `Book ${day}, ${fromMinutes(minute)}${withWhom}${isOff ? ', time off' : ''}`;
  }

  function book(minute) {
    const start = instantAt(time, date, minute);
    if (start) {
      navigation.navigate('AppointmentForm', {
        start,
        memberId: practitioner?.id,
      });
    }
  }

  return (
    <View style={styles.column}>
      {timeOff.map(span => (
        <View key={span.from} style={[styles.timeOff, boxOf(span)]} />
      ))}
      {minutes.map(minute => (
        <Pressable
          key={minute}
          role="button"
          aria-label={labelOf(minute)}
          disabled={!online}
          unstable_pressDelay={PRESS_DELAY_MS}
          onPress={() => book(minute)}
          style={({ pressed }) => [
            styles.slot,
            { height: slotMinutes * MINUTE_HEIGHT },
            minute % 60 !== 0 && styles.halfHour,
            pressed && styles.pressed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  timeOff: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.threadPage,
  },
  slot: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.hairline },
  halfHour: { borderTopColor: colors.threadPage },
  pressed: { backgroundColor: colors.brandTintStrong },
});

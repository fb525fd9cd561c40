import { StyleSheet, View } from 'react-native';
import useNow from '../../../hooks/useNow';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { colors, radii } from '../../../theme';
import { MINUTE_HEIGHT } from './measures';

export default function NowLine({ grid: { columns, columnWidth } }) {
  const time = usePracticeTime();
  const now = useNow();
  const isToday = ({ date }) => date === time.dateOf(now);

  if (!columns.some(isToday)) {
    return null;
  }
  const place = {
    top: time.minutesOf(now) * MINUTE_HEIGHT,
    left: columns.findIndex(isToday) * columnWidth,
    width: columns.filter(isToday).length * columnWidth,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${time.timeOf(now)}`}
      style={[styles.line, place]}
    >
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  dot: {
    width: 10,
    height: 10,
    marginTop: -4,
    marginLeft: -8,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
});

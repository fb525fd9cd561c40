import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../theme';
import Text from './Text';

export default function Pill({ label, tone = 'grey', style }) {
  const { text, fill } = tones[tone];
  // The outer row keeps the pill from stretching across a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <View style={[styles.dot, { backgroundColor: text }]} />
        <Text variant="overline" color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.round,
  },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});

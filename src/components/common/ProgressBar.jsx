import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** `value` runs from 0 to 1. */
export default function ProgressBar({ label, value, style }) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.brandTintStrong,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.brand },
});

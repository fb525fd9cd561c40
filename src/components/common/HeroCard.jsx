import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../theme';
import BrandFill from './BrandFill';

export default function HeroCard({ children, style }) {
  return (
    <View style={[styles.card, style]}>
      <View style={styles.backdrop}>
        <BrandFill />
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.brand,
    borderRadius: radii.hero,
    ...shadows.hero,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.onBrandFaint,
  },
  upperCircle: { top: -70, right: -40, width: 180, height: 180 },
  lowerCircle: { bottom: -60, left: -36, width: 130, height: 130 },
});

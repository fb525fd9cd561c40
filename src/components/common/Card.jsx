import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../theme';
import Touchable from './Touchable';

export default function Card({ onPress, label, style, ...props }) {
  if (onPress) {
    return (
      <Touchable
        label={label}
        onPress={onPress}
        style={[styles.card, style]}
        {...props}
      />
    );
  }
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    ...shadows.card,
  },
});

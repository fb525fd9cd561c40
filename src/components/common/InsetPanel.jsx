import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';

export default function InsetPanel({ style, ...props }) {
  return <View style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.inset,
    borderRadius: radii.control,
  },
});

import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

export default function Column({ gap = 'md', grow, shrink, style, ...props }) {
  return (
    <View
      style={[
        { gap: space[gap] },
        grow && styles.grow,
        shrink && styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});

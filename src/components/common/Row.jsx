import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

export default function Row({ gap = 'md', spread, wrap, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { useTextScale } from '../textScale';

/** Two short fields side by side, until large text needs more than their `widths`. */
export default function FieldPair({ widths = [120, 120], children }) {
  const textScale = useTextScale();
  return (
    <View style={styles.pair}>
      {Children.map(children, (field, index) => (
        <View style={[styles.field, { flexBasis: widths[index] * textScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
});

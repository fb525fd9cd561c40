import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../theme';

const NARROWEST_FIELD = 120;

/** Two short fields side by side. Large text stacks them. */
export default function FieldPair({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(children, field => (
        <View
          style={[styles.field, { flexBasis: NARROWEST_FIELD * fontScale }]}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1 },
});

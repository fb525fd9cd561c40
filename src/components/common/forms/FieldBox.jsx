import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';

export default function FieldBox({ focused, invalid, style, children }) {
  return (
    <View
      style={[
        styles.box,
        style,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.control,
  },
  focused: {
    backgroundColor: colors.card,
    borderColor: colors.brand,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.brandTintStrong,
  },
  invalid: { borderColor: colors.danger },
});

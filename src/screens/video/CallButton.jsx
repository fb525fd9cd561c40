import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../components/common';
import { colors, radii } from '../../theme';

const SIZE = 50;

/** A round control on the dark stage. `lit` turns it white, to mark a setting that is not the usual one. */
export default function CallButton({ icon, lit, danger, ...touchableProps }) {
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, lit && styles.lit, danger && styles.danger]}
    >
      <Icon
        name={icon}
        size={24}
        color={lit ? colors.heading : colors.onBrand}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.callControl,
  },
  lit: { backgroundColor: colors.card },
  danger: { backgroundColor: colors.danger },
});

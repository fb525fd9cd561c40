import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import ActionTouchable from './ActionTouchable';
import Text from './Text';

/** A word to tap, with no padding, so that it lines up with the text around it. */
export default function TextButton({
  label,
  color = colors.brand,
  small,
  style,
  ...props
}) {
  return (
    <ActionTouchable label={label} style={[styles.button, style]} {...props}>
      {() => (
        <Text variant={small ? 'label' : 'strong'} color={color}>
          {label}
        </Text>
      )}
    </ActionTouchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});

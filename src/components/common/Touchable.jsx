import { Pressable, StyleSheet } from 'react-native';
import { opacity, TOUCH_TARGET } from '../../theme';

export default function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

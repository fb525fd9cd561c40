import { Text as NativeText, StyleSheet } from 'react-native';
import { type } from '../../theme';
import { MAX_TEXT_SCALE } from './textScale';

export default function Text({
  variant = 'body',
  color,
  center,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        styles.text,
        type[variant],
        color && { color },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, long text wraps rather than pushing its neighbours out.
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
});

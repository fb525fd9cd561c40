import { StyleSheet, View } from 'react-native';
import { tones } from '../../../theme';
import Row from '../Row';
import Text from '../Text';

/** A label above a control, and its error or hint beneath. */
export default function FieldFrame({
  ref,
  label,
  optional,
  hint,
  error,
  style,
  children,
}) {
  return (
    <View ref={ref} style={[styles.frame, style]}>
      {Boolean(label) && (
        <Row spread>
          <Text variant="label">{label}</Text>
          {optional && <Text variant="supporting">Optional</Text>}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Text
          variant="supporting"
          role="alert"
          accessibilityLiveRegion="polite"
          color={tones.red.text}
        >
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="supporting">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});

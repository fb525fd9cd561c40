import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../theme';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import { useLargeText } from './textScale';
import Touchable from './Touchable';

export default function SettingsRow({
  icon,
  tone,
  left,
  label,
  hint,
  value,
  right,
  danger,
  onPress,
  style,
  ...props
}) {
  // Large text takes the whole width: the picture goes, and the value moves below.
  const isLargeText = useLargeText();
  const picture =
    left ?? (icon && <IconTile icon={icon} tone={danger ? 'red' : tone} />);
  const shownValue = Boolean(value) && (
    <Text
      variant="label"
      color={colors.secondary}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {!isLargeText && picture}
      <Column gap="none" grow>
        <Text variant="strong" color={danger ? tones.red.text : colors.heading}>
          {label}
        </Text>
        {Boolean(hint) && <Text variant="supporting">{hint}</Text>}
        {isLargeText && shownValue}
      </Column>
      {!isLargeText && shownValue}
      {right || (onPress && <Icon name="chevron-right" size={20} />)}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={hint || undefined}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});

import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../theme';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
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
  const content = (
    <>
      {left ?? (icon && <IconTile icon={icon} tone={danger ? 'red' : tone} />)}
      <Column gap="none" grow>
        <Text variant="strong" color={danger ? tones.red.text : colors.heading}>
          {label}
        </Text>
        {Boolean(hint) && <Text variant="supporting">{hint}</Text>}
      </Column>
      {Boolean(value) && (
        <Text variant="label" color={colors.secondary} style={styles.value}>
          {value}
        </Text>
      )}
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

import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import BrandFill from './BrandFill';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  label,
  selected = false,
  icon,
  role = 'button',
  style,
  ...props
}) {
  const color = selected ? colors.onBrand : colors.secondary;
  const isCheckable = role === 'radio' || role === 'checkbox';
  const state = isCheckable
    ? { 'aria-checked': selected }
    : { 'aria-selected': selected };

  return (
    <Touchable
      label={label}
      role={role}
      style={[styles.target, style]}
      {...state}
      {...props}
    >
      <View style={styles.chip}>
        {selected ? <BrandFill /> : <View style={styles.outline} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        {Boolean(label) && (
          <Text variant="label" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.round,
  },
});

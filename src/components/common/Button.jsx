import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, space, tones } from '../../theme';
import ActionTouchable from './ActionTouchable';
import BrandFill from './BrandFill';
import Icon from './Icon';
import Text from './Text';

const LABEL_COLORS = {
  main: colors.onBrand,
  outlined: colors.brand,
  quiet: colors.brand,
  softDanger: tones.red.text,
  danger: colors.onBrand,
};

export default function Button({
  label,
  variant = 'main',
  icon,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  return (
    <ActionTouchable
      label={label}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy => (
        <>
          {variant === 'main' && <BrandFill />}
          {isBusy && <ActivityIndicator color={color} />}
          {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
          <Text variant="strong" color={color} center>
            {label}
          </Text>
        </>
      )}
    </ActionTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  main: { backgroundColor: colors.brand },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.brandOutline,
  },
  softDanger: { backgroundColor: tones.red.fill },
  danger: { backgroundColor: colors.danger },
});

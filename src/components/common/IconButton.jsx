import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET } from '../../theme';
import ActionTouchable from './ActionTouchable';
import BrandFill from './BrandFill';
import Icon from './Icon';

const ICON_COLORS = {
  plain: colors.heading,
  tinted: colors.brand,
  main: colors.onBrand,
};

export default function IconButton({
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  style,
  ...props
}) {
  return (
    <ActionTouchable style={[styles.button, styles[variant], style]} {...props}>
      {isBusy => (
        <>
          {variant === 'main' && <BrandFill />}
          {isBusy ? (
            <ActivityIndicator color={color} />
          ) : (
            <Icon name={icon} size={22} color={color} />
          )}
        </>
      )}
    </ActionTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  tinted: { backgroundColor: colors.brandTint },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, space } from '../../theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

const SHORT_SCREEN_HEIGHT = 800;

/** A `compact` one shares its screen, and on a short phone it drops its picture. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  compact,
  style,
}) {
  const { height } = useWindowDimensions();
  const isTight = compact && height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={[styles.state, compact && styles.compact, style]}>
      {!isTight && (
        <IconTile icon={icon} tone={tone} size={96} style={styles.circle} />
      )}
      <Text variant="dialog" role="heading" center>
        {title}
      </Text>
      {Boolean(message) && <Text center>{message}</Text>}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  compact: { paddingVertical: space.md },
  circle: { borderRadius: radii.round, marginBottom: space.sm },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});

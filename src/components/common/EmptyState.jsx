import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  style,
}) {
  return (
    <View style={[styles.state, style]}>
      <IconTile icon={icon} tone={tone} size={96} style={styles.circle} />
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
    paddingHorizontal: space.xxl,
    paddingVertical: space.xxxl,
  },
  circle: { borderRadius: radii.round, marginBottom: space.sm },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});

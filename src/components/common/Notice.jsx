import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '../../theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import TextButton from './TextButton';

const ICONS = {
  amber: 'alert-outline',
  red: 'alert-circle-outline',
  green: 'check-circle-outline',
};

export default function Notice({
  tone = 'blue',
  icon,
  title,
  message,
  action,
  children,
  style,
}) {
  const { text, fill } = tones[tone];
  const isWarning = tone === 'red' || tone === 'amber';

  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} color={text} />
      <Column gap="xs" grow>
        <Column
          accessible
          gap="xs"
          role={isWarning ? 'alert' : undefined}
          aria-live="polite"
        >
          {Boolean(title) && (
            <Text variant="label" color={text}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="supporting" color={title ? colors.body : text}>
              {message}
            </Text>
          )}
        </Column>
        {children}
        {action && (
          <TextButton small color={text} style={styles.action} {...action} />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
  },
  action: {
    alignSelf: 'flex-start',
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
});

import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Column from './Column';
import IconButton from './IconButton';
import Text from './Text';
import TextButton from './TextButton';
import { useLargeText } from './textScale';

function HeaderAction({ action }) {
  return action.icon ? (
    <IconButton variant="tinted" style={styles.iconAction} {...action} />
  ) : (
    <TextButton style={styles.textAction} {...action} />
  );
}

export default function Header({
  title,
  subtitle,
  large,
  onBack,
  action,
  secondAction,
}) {
  const isLargeText = useLargeText();
  return (
    <View style={[styles.header, large && styles.large]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Column gap="none" grow>
        <Text
          variant={large && !isLargeText ? 'title' : 'header'}
          role="heading"
          numberOfLines={isLargeText ? 2 : 1}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="supporting" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {secondAction && <HeaderAction action={secondAction} />}
      {action && <HeaderAction action={action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingRight: space.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  // One height for every tab, with or without a subtitle.
  large: { minHeight: 66, paddingLeft: space.gutter },
  // The white rim makes the circle look smaller than its target.
  iconAction: { borderWidth: space.xs, borderColor: colors.card },
  textAction: { alignItems: 'flex-end', paddingHorizontal: space.xs },
});

import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Column from './Column';
import IconButton from './IconButton';
import Text from './Text';
import TextButton from './TextButton';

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
  right,
}) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Column
        gap="none"
        grow
        style={[styles.titles, !onBack && styles.firstInRow]}
      >
        <Text
          variant={large ? 'title' : 'header'}
          role="heading"
          numberOfLines={1}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="supporting" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {right}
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
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  titles: { paddingVertical: space.xs },
  firstInRow: { paddingLeft: space.md },
  // The white rim makes the circle look smaller than its target.
  iconAction: {
    marginRight: space.sm,
    borderWidth: space.xs,
    borderColor: colors.card,
  },
  textAction: { paddingHorizontal: space.md },
});

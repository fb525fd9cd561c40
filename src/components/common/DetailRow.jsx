import { StyleSheet, View } from 'react-native';
import { colors, fonts, space } from '../../theme';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';
import { useLargeText } from './textScale';
import Touchable from './Touchable';

export default function DetailRow({ icon, label, value, onPress, style }) {
  const isLargeText = useLargeText();
  if (!value) {
    return null;
  }
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} />}
      <Column gap="none" grow>
        <Text variant="supporting">{label}</Text>
        <Text
          color={onPress ? colors.brand : colors.heading}
          style={styles.value}
        >
          {value}
        </Text>
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { fontFamily: fonts.semiBold },
});

import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../components/common';
import { colors, space } from '../theme';

/** A strip above every screen that leads back to something still going on. */
export default function ReturnBar({
  icons,
  words,
  destination,
  color,
  onPress,
  children,
}) {
  return (
    <Touchable
      label={`${words}. Return to ${destination}`}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: color }]}
    >
      {icons.map(icon => (
        <Icon key={icon} name={icon} color={colors.onBrand} />
      ))}
      <Column grow>
        <Text variant="label" color={colors.onBrand}>
          {words}
        </Text>
      </Column>
      {children}
      <Icon name="chevron-right" color={colors.onBrand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import Text from './Text';

const LARGEST_SHOWN = 99;

export default function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="overline"
        color={colors.onBrand}
        numberOfLines={1}
        style={styles.count}
      >
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
  count: { letterSpacing: 0 },
});

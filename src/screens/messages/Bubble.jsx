import { StyleSheet, View } from 'react-native';
import { BrandFill } from '../../components/common';
import { colors, radii, space } from '../../theme';

const SENDER_CORNER = 6;

export default function Bubble({ isOurs, children }) {
  return (
    <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
      {isOurs && <BrandFill />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.bubble,
    overflow: 'hidden',
  },
  ours: { borderBottomRightRadius: SENDER_CORNER },
  theirs: {
    borderBottomLeftRadius: SENDER_CORNER,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});

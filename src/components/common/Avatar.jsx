import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, radii } from '../../theme';
import Text from './Text';

function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

function colorOf(key) {
  const sum = [...key].reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  return avatarColors[sum % avatarColors.length];
}

export default function Avatar({ name, id, size = 46, style }) {
  const circle = {
    width: size,
    height: size,
    backgroundColor: colorOf(id ?? name),
  };
  const fontSize = Math.max(11, Math.round(size * 0.35));

  return (
    <View aria-hidden style={[styles.avatar, circle, style]}>
      <Text
        variant="cardTitle"
        color={colors.onBrand}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common';
import useDevice from '../../hooks/useDevice';
import { colors, radii } from '../../theme';

/** Has its size before the photo arrives, so the thread does not jump. */
export default function PhotoTile({ path, hasFailed, style }) {
  const { files } = useDevice();
  return (
    <View style={[styles.tile, style]}>
      {path ? (
        <Image source={{ uri: files.uriOf(path) }} style={styles.photo} />
      ) : (
        <Icon
          name={hasFailed ? 'image-off-outline' : 'image-outline'}
          color={colors.muted}
          size={32}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 220,
    height: 165,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.bubble,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  photo: { width: '100%', height: '100%' },
});

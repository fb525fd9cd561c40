import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../../components/common';
import useDevice from '../../../hooks/useDevice';
import { colors, radii, space } from '../../../theme';

/** The camera's picture, with `children` as its controls. */
export default function PreviewTile({
  withCamera,
  preview,
  hasFailed,
  children,
}) {
  const { CameraPreview } = useDevice().video;

  return (
    <View style={styles.tile}>
      {withCamera && (
        <CameraPreview {...preview} style={StyleSheet.absoluteFill} />
      )}
      {(hasFailed || !preview.active) && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Icon name="video-off-outline" size={32} color={colors.onBrand} />
          <Text center color={colors.onBrand}>
            {hasFailed
              ? 'The camera did not start. Another app may be using it.'
              : 'Your camera is off'}
          </Text>
        </View>
      )}
      <Row style={styles.controls}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 8 / 7,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.callTile,
  },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
    backgroundColor: colors.callTile,
  },
  controls: {
    padding: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.callPlate,
  },
});

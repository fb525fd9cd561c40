import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common';
import useDevice from '../../../hooks/useDevice';
import { colors, radii } from '../../../theme';
import useCall from '../useCall';

export default function SelfView() {
  const { StreamView } = useDevice().video;
  const { call } = useCall();

  return (
    <View
      accessible
      role="img"
      aria-label={call.cameraOn ? 'Your own picture' : 'Your camera is off'}
      style={styles.tile}
    >
      {call.cameraOn ? (
        <StreamView
          stream={call.localStream}
          fit="cover"
          mirrored={call.frontCamera}
          onTop
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="video-off-outline" size={24} color={colors.onBrand} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 118,
    height: 162,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.bubble,
    borderColor: colors.callControl,
    backgroundColor: colors.callTile,
  },
});

import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '../../components/common';
import navigationRef from '../../navigation/navigationRef';
import useCurrentRouteName from '../../navigation/useCurrentRouteName';
import { colors, space } from '../../theme';
import CallTimer from './CallTimer';
import useCall from './useCall';

/** The way back to a call that goes on behind another screen. */
export default function CallBar() {
  const { call } = useCall();
  const routeName = useCurrentRouteName();

  if (!call.joined || routeName === 'VideoCall') {
    return null;
  }
  const words = call.waiting.length > 0 ? 'Someone is waiting' : 'Video visit';
  return (
    <Touchable
      label={`${words}. Return to the call`}
      onPress={() =>
        navigationRef.navigate(
          'VideoCall',
          { roomId: call.roomId },
          { pop: true },
        )
      }
      style={styles.bar}
    >
      <Icon
        name={call.cameraOn ? 'video' : 'video-off'}
        color={colors.onBrand}
      />
      <Icon
        name={call.microphoneOn ? 'microphone' : 'microphone-off'}
        color={colors.onBrand}
      />
      <Column grow>
        <Text variant="label" color={colors.onBrand}>
          {words}
        </Text>
      </Column>
      {call.startedAt !== null && <CallTimer startedAt={call.startedAt} />}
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
    backgroundColor: colors.callTile,
  },
});

import navigationRef from '../../navigation/navigationRef';
import ReturnBar from '../../navigation/ReturnBar';
import useCurrentRouteName from '../../navigation/useCurrentRouteName';
import { colors } from '../../theme';
import CallTimer from './CallTimer';
import useCall from './useCall';

/** The way back to a call that goes on behind another screen. */
export default function CallBar() {
  const { call } = useCall();
  const routeName = useCurrentRouteName();

  if (!call.joined || routeName === 'VideoCall') {
    return null;
  }
  return (
    <ReturnBar
      icons={[
        call.cameraOn ? 'video' : 'video-off',
        call.microphoneOn ? 'microphone' : 'microphone-off',
      ]}
      words={call.waiting.length > 0 ? 'Someone is waiting' : 'Video visit'}
      destination="the call"
      color={colors.callTile}
      onPress={() =>
        navigationRef.navigate(
          'VideoCall',
          { roomId: call.roomId },
          { pop: true },
        )
      }
    >
      {call.startedAt !== null && <CallTimer startedAt={call.startedAt} />}
    </ReturnBar>
  );
}

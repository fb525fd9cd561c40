import useServices from '../../../hooks/useServices';
import useServiceState from '../../../hooks/useServiceState';
import useCall from '../useCall';

/** What else is using the microphone, as words for a notice, or null. */
export default function useJoinObstacle(roomId) {
  const { recording } = useServices();
  const isRecording = useServiceState(
    recording,
    state => state.holdsMicrophone,
  );
  const { call } = useCall();

  if (isRecording) {
    return {
      title: 'A scribe recording is open',
      message: 'Stop or discard it before you join. Both need the microphone.',
    };
  }
  if (call.roomId !== null && call.roomId !== roomId) {
    return {
      title: 'You are in another video visit',
      message: 'End or leave that one before you join this one.',
    };
  }
  return null;
}

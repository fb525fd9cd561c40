import useCall from '../useCall';

/** What else is using the microphone, as words for a notice, or null. */
export default function useJoinObstacle(roomId) {
  const { call } = useCall();

  if (call.roomId !== null && call.roomId !== roomId) {
    return {
      title: 'You are in another video visit',
      message: 'End or leave that one before you join this one.',
    };
  }
  return null;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { QueryView, Screen } from '../../../components/common';
import { useGetVideoRoomQuery } from '../../../store/videoApi';
import useCall from '../useCall';
import CameraCheck from './CameraCheck';
import RoomEnded from './RoomEnded';

/** A room from outside: the camera check before the call, and the next step after it. */
export default function VideoRoomScreen({ route, navigation }) {
  const { roomId } = route.params;
  const query = useGetVideoRoomQuery(roomId, {
    refetchOnMountOrArgChange: true,
  });
  const room = query.currentData;
  const { call } = useCall();
  const isInside = call.joined && call.roomId === roomId;
  const exit = call.lastExit?.roomId === roomId ? call.lastExit.reason : null;

  useFocusEffect(
    useCallback(() => {
      if (isInside) {
        navigation.popTo('VideoCall', { roomId });
      }
    }, [isInside, navigation, roomId]),
  );

  if (!room) {
    return (
      <Screen title="Video visit">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (room.status === 'ended' || exit === 'ended') {
    return <RoomEnded room={{ ...room, status: 'ended', waitingCount: 0 }} />;
  }
  return <CameraCheck room={room} exit={exit} />;
}

import { isOpen } from '@chicory/domain/appointmentStatus';
import { useNavigation } from '@react-navigation/native';
import { v4 as uuid } from 'uuid';
import { Button } from '../../components/common';
import useCan from '../../hooks/useCan';
import { useOpenVideoRoomMutation } from '../../store/videoApi';

export default function VisitVideoAction({ appointment, variant }) {
  const navigation = useNavigation();
  const canHost = useCan('holdVideo');
  const [openVideoRoom] = useOpenVideoRoomMutation();

  async function startVideo() {
    const room = await openVideoRoom({
      id: uuid(),
      appointmentId: appointment.id,
    }).unwrap();
    navigation.navigate('VideoRoom', { roomId: room.id });
  }

  if (!canHost || !isOpen(appointment)) {
    return null;
  }
  return (
    <Button
      label="Start video"
      icon="video-outline"
      variant={variant}
      needsNetwork
      onPress={startVideo}
    />
  );
}

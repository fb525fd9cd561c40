import { LINK_HOURS } from '@chicory/domain/schemas/video';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { ConfirmSheet, toast } from '../../components/common';
import { useGetClientQuery } from '../../store/clientsApi';
import { useOpenVideoRoomMutation } from '../../store/videoApi';

export default function QuickSessionSheet({ clientId, onClose }) {
  const navigation = useNavigation();
  const { data: client } = useGetClientQuery(clientId);
  const [openVideoRoom] = useOpenVideoRoomMutation();
  const [roomId] = useState(() => uuid());
  const name = client ? `${client.firstName} ${client.lastName}` : 'The client';

  async function start() {
    await openVideoRoom({ id: roomId, clientId }).unwrap();
    toast.success('Link sent by message');
    navigation.navigate('VideoRoom', { roomId });
  }

  return (
    <ConfirmSheet
      visible
      title="Start a quick session?"
      message={`${name} gets a link by message. It works until you end the session, or for ${LINK_HOURS} hours.`}
      confirmLabel="Send link and start"
      needsNetwork
      onConfirm={start}
      onClose={onClose}
    />
  );
}

import { fullName } from '@chicory/domain/names';
import { LINK_HOURS } from '@chicory/domain/schemas/video';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { ConfirmSheet, toast } from '../../components/common';
import { useOpenVideoRoomMutation } from '../../store/videoApi';

export default function QuickSessionSheet({ client, onClose }) {
  const navigation = useNavigation();
  const [openVideoRoom] = useOpenVideoRoomMutation();
  const [roomId] = useState(() => uuid());

  async function start() {
    await openVideoRoom({ id: roomId, clientId: client.id }).unwrap();
    toast.success('Link sent by message');
    navigation.navigate('VideoRoom', { roomId });
  }

  return (
    <ConfirmSheet
      visible
      title="Start a quick session?"
      message={`${fullName(client)} gets a link by message. It works until you end the session, or for ${LINK_HOURS} hours.`}
      confirmLabel="Send link and start"
      needsNetwork
      onConfirm={start}
      onClose={onClose}
    />
  );
}

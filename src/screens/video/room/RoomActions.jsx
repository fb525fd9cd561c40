import { useState } from 'react';
import { Button, Card, ConfirmSheet } from '../../../components/common';
import { useEndVideoRoomMutation } from '../../../store/videoApi';
import RoomSummary from '../RoomSummary';
import useSendLink from '../useSendLink';

export default function RoomActions({ room }) {
  const sendLink = useSendLink(room.id);
  const [endVideoRoom] = useEndVideoRoomMutation();
  const [isClosing, setIsClosing] = useState(false);

  return (
    <Card>
      <RoomSummary room={room} />
      <Button
        label="Send link by message"
        icon="link-variant"
        variant="outlined"
        needsNetwork
        onPress={sendLink}
      />
      <Button
        label="Close this room"
        variant="quiet"
        needsNetwork
        onPress={() => setIsClosing(true)}
      />
      <ConfirmSheet
        visible={isClosing}
        title="Close this room?"
        message="Its link stops working, and anyone in it is told that the visit has ended."
        confirmLabel="Close room"
        cancelLabel="Keep room open"
        danger
        needsNetwork
        onConfirm={() => endVideoRoom(room.id).unwrap()}
        onClose={() => setIsClosing(false)}
      />
    </Card>
  );
}

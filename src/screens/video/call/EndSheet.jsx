import { Button, Column, Sheet, Text } from '../../../components/common';
import { useEndVideoRoomMutation } from '../../../store/videoApi';
import useCall from '../useCall';

export default function EndSheet({ roomId, visible, onClose }) {
  const { calls } = useCall();
  const [endVideoRoom] = useEndVideoRoomMutation();

  async function endVisit() {
    await endVideoRoom(roomId).unwrap();
    await calls.leave('ended');
  }

  return (
    <Sheet visible={visible} title="End this visit?" onClose={onClose}>
      <Text>
        Ending closes the room for both of you, and its link stops working. If
        you only leave, you can join again.
      </Text>
      <Column gap="sm">
        <Button
          label="Leave, keep the room open"
          variant="outlined"
          onPress={() => calls.leave()}
        />
        <Button
          label="End visit"
          variant="danger"
          needsNetwork
          onPress={endVisit}
        />
      </Column>
    </Sheet>
  );
}

import { Avatar, Column, Pill, Row, Text } from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';

const WAITING = { label: 'Waiting', tone: 'amber' };
const PILLS = {
  open: { label: 'Not here yet', tone: 'grey' },
  live: { label: 'Live', tone: 'green' },
  ended: { label: 'Ended', tone: 'grey' },
};

/** Who a room is for, and whether they have come. */
export default function RoomSummary({ room }) {
  const time = usePracticeTime();
  const { member } = useSession();

  return (
    <Row>
      <Avatar name={room.clientName} id={room.clientId} />
      <Column gap="xs" grow>
        <Text variant="cardTitle" numberOfLines={2}>
          {room.clientName}
        </Text>
        <Row gap="xs" spread wrap>
          <Text variant="supporting">
            {room.visitStart
              ? time.format(room.visitStart, 'MMM D, HH:mm')
              : 'Quick session'}
          </Text>
          <Pill {...(room.waitingCount > 0 ? WAITING : PILLS[room.status])} />
        </Row>
        {room.memberId !== member.id && (
          <Text variant="supporting">With {room.memberName}</Text>
        )}
      </Column>
    </Row>
  );
}

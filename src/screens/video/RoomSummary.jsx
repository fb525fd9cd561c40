import { Pill } from '../../components/common';
import useMomentOf from '../../hooks/useMomentOf';
import useSession from '../../hooks/useSession';
import ClientHeading from '../clients/ClientHeading';

const WAITING = { label: 'Waiting', tone: 'amber' };
const PILLS = {
  open: { label: 'Not here yet', tone: 'grey' },
  live: { label: 'Live', tone: 'green' },
  ended: { label: 'Ended', tone: 'grey' },
};

/** Who a room is for, and whether they have come. */
export default function RoomSummary({ room }) {
  const momentOf = useMomentOf();
  const isOwn = room.memberId === useSession().member.id;
  const occasion = room.visitStart
    ? momentOf(room.visitStart)
    : 'Quick session';

  return (
    <ClientHeading
      record={room}
      detail={isOwn ? occasion : `${occasion} with ${room.memberName}`}
      pill={
        <Pill {...(room.waitingCount > 0 ? WAITING : PILLS[room.status])} />
      }
    />
  );
}

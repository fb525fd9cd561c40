import { can } from '@chicory/domain/permissions';
import { and, eq, isNotNull } from 'drizzle-orm';
import { clientTies } from '../access/tables.js';
import { members } from '../members/tables.js';

/** A message is for the client's practitioners, or for the admins if there is none. */
function whoAnswersFor(team) {
  const practitioners = team.filter(member => member.treatsClient);
  return practitioners.length > 0
    ? practitioners
    : team.filter(member => can(member, 'managePractice'));
}

/** The members whom an event concerns. The front desk hears of what clients do. */
export async function listRecipients(
  db,
  { notification, clientId, memberId, actorId },
) {
  const team = await db
    .select({
      id: members.id,
      userId: members.userId,
      role: members.role,
      treatsClient: isNotNull(clientTies.clientId),
    })
    .from(members)
    .leftJoin(
      clientTies,
      and(
        eq(clientTies.memberId, members.id),
        eq(clientTies.clientId, clientId),
      ),
    )
    .where(
      and(eq(members.practiceId, notification.practiceId), members.active),
    );

  const concerned = memberId
    ? team.filter(member => member.id === memberId)
    : whoAnswersFor(team);
  const tellsFrontDesk =
    actorId === null && notification.event !== 'video_waiting';
  return team.filter(
    member =>
      concerned.includes(member) ||
      (tellsFrontDesk && member.role === 'frontdesk'),
  );
}

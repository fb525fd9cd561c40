import { can } from '@chicory/domain/permissions';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { clientTies } from '../access/tables.js';
import { prepared } from '../database/prepared.js';
import { members } from '../members/tables.js';

const selectTeam = prepared('select_team_to_notify', db =>
  db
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
        eq(clientTies.clientId, sql.placeholder('clientId')),
      ),
    )
    .where(
      and(
        eq(members.practiceId, sql.placeholder('practiceId')),
        members.active,
      ),
    ),
);

/**
 * The practitioner of the visit, or else those of the client. What a client does
 * also reaches the front desk, and the admins if no such practitioner is active.
 */
export async function listRecipients(
  db,
  { notification, clientId, memberId, actorId },
) {
  const team = await selectTeam(db, {
    clientId,
    practiceId: notification.practiceId,
  });

  const concerned = team.filter(member =>
    memberId ? member.id === memberId : member.treatsClient,
  );
  const isByClient = actorId === null;
  const tellsAdmins = isByClient && concerned.length === 0;
  const tellsFrontDesk = isByClient && notification.event !== 'video_waiting';
  return team.filter(
    member =>
      concerned.includes(member) ||
      (tellsAdmins && can(member, 'managePractice')) ||
      (tellsFrontDesk && member.role === 'frontdesk'),
  );
}

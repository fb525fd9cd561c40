import { seesAllClients } from '@chicory/domain/permissions';
import { id } from '@chicory/domain/schemas/common';
import { and, eq, sql } from 'drizzle-orm';
import { requireSignIn } from '../auth/signIns.js';
import { signIns, users } from '../auth/tables.js';
import { prepared } from '../database/prepared.js';
import { ApiError, invalid, notFound } from '../http/errors.js';
import { members } from '../members/tables.js';
import { practices } from '../practices/tables.js';
import { timeIn } from '../practices/zones.js';

// An actor is who an operation runs for, in which practice, and at what moment.

const selectMember = prepared('select_acting_member', db =>
  db
    .select({
      id: members.id,
      userId: members.userId,
      name: users.name,
      practiceId: members.practiceId,
      role: members.role,
      seesAllClients: members.seesAllClients,
      scribeEnabled: members.scribeEnabled,
      timezone: practices.timezone,
      currency: practices.currency,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .innerJoin(members, eq(members.userId, signIns.userId))
    .innerJoin(practices, eq(practices.id, members.practiceId))
    .where(
      and(
        eq(signIns.id, sql.placeholder('signInId')),
        eq(members.practiceId, sql.placeholder('practiceId')),
        members.active,
      ),
    ),
);

export async function loadMemberActor(db, signInId, practiceId, now) {
  if (!id.safeParse(practiceId).success) {
    throw invalid({ 'X-Practice-Id': 'Choose a practice' });
  }
  const [member] = await selectMember(db, { signInId, practiceId });
  if (!member) {
    await requireSignIn(db, signInId);
    throw new ApiError(
      403,
      'not_a_member',
      'You do not have access to this practice.',
    );
  }
  return {
    ...member,
    seesAllClients: seesAllClients(member),
    time: timeIn(member.timezone),
    now,
  };
}

/** The web platform, the client app or a job: every client, and no permission. */
export async function loadPlatformActor(db, practiceId, now) {
  const [practice] = await db
    .select()
    .from(practices)
    .where(eq(practices.id, practiceId));
  if (!practice) {
    throw notFound('practice');
  }
  return {
    id: null,
    practiceId: practice.id,
    role: 'platform',
    seesAllClients: true,
    timezone: practice.timezone,
    currency: practice.currency,
    time: timeIn(practice.timezone),
    now,
  };
}

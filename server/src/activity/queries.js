import { and, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { users } from '../auth/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { readCursor, toPage } from '../database/paging.js';
import { members } from '../members/tables.js';
import { activity } from './tables.js';

const selectActivity = preparedInScope('select_activity', (db, actor) =>
  db
    .select({ ...getTableColumns(activity), clientName, actorName: users.name })
    .from(activity)
    .innerJoin(clients, eq(clients.id, activity.clientId))
    .leftJoin(members, eq(members.id, activity.actorId))
    .leftJoin(users, eq(users.id, members.userId))
    .where(
      and(
        eq(activity.practiceId, actor.practiceId),
        sql`(${activity.createdAt}, ${activity.id}) < (${sql.placeholder('before')}, ${sql.placeholder('beforeId')})`,
        or(
          eq(activity.memberId, actor.id),
          seesClient(actor, activity.clientId),
        ),
      ),
    )
    .orderBy(desc(activity.createdAt), desc(activity.id))
    .limit(sql.placeholder('limit')),
);

export async function listActivity(db, actor, { cursor, limit }) {
  const [before, beforeId] = cursor ? readCursor(cursor, 2) : ['infinity', 0];
  const rows = await selectActivity(db, actor, {
    before,
    beforeId,
    limit: limit + 1,
  });
  return toPage(rows, limit, entry => [entry.createdAt, entry.id]);
}

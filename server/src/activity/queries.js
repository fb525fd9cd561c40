import { and, desc, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { amongSeenClients, preparedPage } from '../access/scope.js';
import { users } from '../auth/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { readCursor, toPage } from '../database/paging.js';
import { members } from '../members/tables.js';
import { activity } from './tables.js';

const isPastCursor = sql`(${activity.createdAt}, ${activity.id}) < (${sql.placeholder('before')}, ${sql.placeholder('beforeId')})`;
const newestFirst = [desc(activity.createdAt), desc(activity.id)];

function concernsMember(db, actor, limit) {
  const isOwn = eq(activity.memberId, actor.id);
  // Their own entries fill a page by this time, so nothing older need be read.
  const pageFilledAt = db
    .select({ createdAt: activity.createdAt })
    .from(activity)
    .where(and(isOwn, isPastCursor))
    .orderBy(...newestFirst)
    .offset(limit)
    .limit(sql`1`);
  return and(
    // Without `is true`, PostgreSQL would walk the practice's whole feed.
    sql`${eq(activity.practiceId, actor.practiceId)} is true`,
    or(isOwn, amongSeenClients(actor, activity.clientId)),
    sql`${activity.createdAt} >= coalesce(${pageFilledAt}, '-infinity')`,
  );
}

const selectActivity = preparedPage('select_activity', (db, actor, limit) => {
  // The page is cut first, so that only its own clients are read.
  const page = db
    .select({ id: activity.id })
    .from(activity)
    .where(
      and(
        isPastCursor,
        actor.seesAllClients
          ? eq(activity.practiceId, actor.practiceId)
          : concernsMember(db, actor, limit),
      ),
    )
    .orderBy(...newestFirst)
    .limit(limit);
  return db
    .select({ ...getTableColumns(activity), clientName, actorName: users.name })
    .from(activity)
    .innerJoin(clients, eq(clients.id, activity.clientId))
    .leftJoin(members, eq(members.id, activity.actorId))
    .leftJoin(users, eq(users.id, members.userId))
    .where(inArray(activity.id, page))
    .orderBy(...newestFirst);
});

export async function listActivity(db, actor, { cursor, limit }) {
  const [before, beforeId] = cursor ? readCursor(cursor, 2) : ['infinity', 0];
  const rows = await selectActivity(db, actor, { before, beforeId, limit });
  return toPage(rows, limit, entry => [entry.createdAt, entry.id]);
}

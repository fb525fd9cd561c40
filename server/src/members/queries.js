import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { isOpenVisit } from '../appointments/queries.js';
import { appointments } from '../appointments/tables.js';
import { users } from '../auth/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { afterCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { notes } from '../notes/tables.js';
import { isDraftBy } from '../notes/unsigned.js';
import { members } from './tables.js';

const OPEN_ITEMS_SHOWN = 20;

function selectMembers(db, actor, condition) {
  return db
    .select({
      ...getTableColumns(members),
      name: users.name,
      email: users.email,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.practiceId, actor.practiceId), condition));
}

function found([member]) {
  if (!member) {
    throw notFound('team member');
  }
  return member;
}

export async function listMembers(db, actor, { cursor, limit }) {
  const order = [users.name, members.id];
  const rows = await selectMembers(db, actor, afterCursor(cursor, order))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, member => [member.name, member.id]);
}

export async function requireMember(db, actor, id) {
  return found(await selectMembers(db, actor, eq(members.id, id)));
}

export async function lockMember(tx, actor, id) {
  return found(
    await selectMembers(tx, actor, eq(members.id, id)).for('no key update', {
      of: members,
    }),
  );
}

export async function findMemberByEmail(db, actor, email) {
  const [member] = await selectMembers(db, actor, eq(users.email, email));
  return member;
}

async function firstOpenItems(db, table, at, condition) {
  const first = await db
    .select({
      id: table.id,
      clientName,
      at,
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(table)
    .innerJoin(clients, eq(clients.id, table.clientId))
    .where(condition)
    .orderBy(at)
    .limit(OPEN_ITEMS_SHOWN);
  return { first, total: first[0]?.total ?? 0 };
}

/** What a member would leave behind: visits still to come, and notes only they can sign. */
export async function getOpenWork(db, actor, id) {
  await requireMember(db, actor, id);
  const isToCome = and(
    eq(appointments.memberId, id),
    gte(appointments.start, actor.now),
    isOpenVisit,
  );
  return {
    visits: await firstOpenItems(
      db,
      appointments,
      appointments.start,
      isToCome,
    ),
    unsignedNotes: await firstOpenItems(
      db,
      notes,
      notes.createdAt,
      isDraftBy(id),
    ),
  };
}

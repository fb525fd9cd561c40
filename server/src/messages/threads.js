import { and, desc, eq, sql } from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { clientTies } from '../access/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { readCursor, toPage } from '../database/paging.js';
import { messageColumns, withSender } from './queries.js';
import { messages, threads, unreadThreads } from './tables.js';

const BEFORE_NEWEST = ['infinity', '00000000-0000-0000-0000-000000000000'];

/** One page of a table's client ids, the latest `time` first. */
function pageOfClientIds(db, table, time, condition) {
  return db
    .select({ clientId: table.clientId, time })
    .from(table)
    .where(
      and(
        condition,
        sql`(${time}, ${table.clientId}) < (${sql.placeholder('beforeTime')}, ${sql.placeholder('beforeId')})`,
      ),
    )
    .orderBy(desc(time), desc(table.clientId))
    .limit(sql.placeholder('limit'))
    .as('page');
}

function describeThreads(db, actor, page) {
  const query = db
    .select({
      clientId: page.clientId,
      time: page.time,
      clientName,
      unreadCount: sql`coalesce(${unreadThreads.count}, 0)`,
      lastMessage: messageColumns,
    })
    .from(page)
    .innerJoin(clients, eq(clients.id, page.clientId))
    .innerJoin(threads, eq(threads.clientId, page.clientId))
    .innerJoin(
      messages,
      and(
        eq(messages.threadClientId, page.clientId),
        eq(messages.position, threads.lastPosition),
      ),
    )
    .leftJoin(
      unreadThreads,
      and(
        eq(unreadThreads.clientId, page.clientId),
        eq(unreadThreads.memberId, actor.id),
      ),
    );
  return withSender(query).orderBy(desc(page.time), desc(page.clientId));
}

// With `seesClient`, PostgreSQL would walk the whole practice's threads to find
// a practitioner's. Given an array, it starts from their own clients.
function visibleThreads(actor) {
  return actor.seesAllClients
    ? eq(threads.practiceId, actor.practiceId)
    : sql`${threads.clientId} = any(array(select ${clientTies.clientId} from ${clientTies} where ${clientTies.memberId} = ${actor.id}))`;
}

const selectThreads = preparedInScope('select_threads', (db, actor) => {
  const page = pageOfClientIds(
    db,
    threads,
    threads.lastMessageAt,
    visibleThreads(actor),
  );
  return describeThreads(db, actor, page);
});

const selectUnread = preparedInScope('select_unread_threads', (db, actor) => {
  const isMine = and(
    eq(unreadThreads.memberId, actor.id),
    seesClient(actor, unreadThreads.clientId),
  );
  const page = pageOfClientIds(
    db,
    unreadThreads,
    unreadThreads.lastReceivedAt,
    isMine,
  );
  return describeThreads(db, actor, page);
});

export async function listThreads(db, actor, { unread, cursor, limit }) {
  const [beforeTime, beforeId] = cursor ? readCursor(cursor, 2) : BEFORE_NEWEST;
  const query = unread ? selectUnread : selectThreads;
  const rows = await query(db, actor, {
    beforeTime,
    beforeId,
    limit: limit + 1,
  });
  return toPage(rows, limit, thread => [thread.time, thread.clientId]);
}

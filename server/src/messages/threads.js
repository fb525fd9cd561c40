import { and, desc, eq, sql } from 'drizzle-orm';
import { amongSeenClients, preparedPage, seesClient } from '../access/scope.js';
import { clientName, clients } from '../clients/tables.js';
import { LOWEST_ID, readCursor, toPage } from '../database/paging.js';
import { messageColumns, withSender } from './queries.js';
import { messages, threads, unreadThreads } from './tables.js';

const BEFORE_NEWEST = ['infinity', LOWEST_ID];

/** One page of a table's client ids, the latest `time` first. */
function pageOfClientIds(db, table, time, condition, limit) {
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
    .limit(limit)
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

function visibleThreads(actor) {
  return actor.seesAllClients
    ? eq(threads.practiceId, actor.practiceId)
    : amongSeenClients(actor, threads.clientId);
}

const selectThreads = preparedPage('select_threads', (db, actor, limit) => {
  const page = pageOfClientIds(
    db,
    threads,
    threads.lastMessageAt,
    visibleThreads(actor),
    limit,
  );
  return describeThreads(db, actor, page);
});

const selectUnread = preparedPage('unread_threads', (db, actor, limit) => {
  const isMine = and(
    eq(unreadThreads.memberId, actor.id),
    seesClient(actor, unreadThreads.clientId),
  );
  const page = pageOfClientIds(
    db,
    unreadThreads,
    unreadThreads.lastReceivedAt,
    isMine,
    limit,
  );
  return describeThreads(db, actor, page);
});

export async function listThreads(db, actor, { unread, cursor, limit }) {
  const [beforeTime, beforeId] = cursor ? readCursor(cursor, 2) : BEFORE_NEWEST;
  const query = unread ? selectUnread : selectThreads;
  const rows = await query(db, actor, { beforeTime, beforeId, limit });
  return toPage(rows, limit, thread => [thread.time, thread.clientId]);
}

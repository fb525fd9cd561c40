import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { preparedPage } from '../access/scope.js';
import { users } from '../auth/tables.js';
import { requireClient } from '../clients/queries.js';
import { readCursor, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { members } from '../members/tables.js';
import { messages } from './tables.js';

const AFTER_LAST_POSITION = [2 ** 31 - 1];

export const messageColumns = {
  ...getTableColumns(messages),
  memberName: users.name,
};

/** The joins that `messageColumns` needs. */
export function withSender(query) {
  return query
    .leftJoin(members, eq(members.id, messages.memberId))
    .leftJoin(users, eq(users.id, members.userId));
}

const selectMessages = db =>
  withSender(db.select(messageColumns).from(messages));

const selectMessage = prepared('select_message', db =>
  selectMessages(db).where(eq(messages.id, sql.placeholder('id'))),
);

const selectPage = preparedPage('select_messages', (db, actor, limit) =>
  selectMessages(db)
    .where(
      and(
        eq(messages.threadClientId, sql.placeholder('clientId')),
        lt(messages.position, sql.placeholder('before')),
      ),
    )
    .orderBy(desc(messages.position))
    .limit(limit),
);

export async function getMessage(db, id) {
  const [message] = await selectMessage(db, { id });
  return message;
}

/** Newest first. */
export async function listMessages(db, actor, clientId, { cursor, limit }) {
  await requireClient(db, actor, clientId);
  const [before] = cursor ? readCursor(cursor, 1) : AFTER_LAST_POSITION;
  const rows = await selectPage(db, actor, { clientId, before, limit });
  return toPage(rows, limit, message => [message.position]);
}

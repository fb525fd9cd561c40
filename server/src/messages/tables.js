import { isNull } from 'drizzle-orm';
import {
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { clientId } from '../clients/tables.js';
import { instant, primaryId } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const senderType = pgEnum('sender_type', ['member', 'client']);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    practiceId: practiceId(),
    threadClientId: clientId(),
    /** 1, 2, 3… within the thread. */
    position: integer().notNull(),
    senderType: senderType().notNull(),
    memberId: uuid().references(() => members.id),
    body: text().notNull(),
    /** [{key, mime, size, name}] */
    attachments: json().notNull().default([]),
    createdAt: instant().notNull(),
    /** When the other side first saw it. */
    readAt: instant(),
  },
  table => [
    uniqueIndex('messages_in_thread').on(table.threadClientId, table.position),
    index('messages_not_read')
      .on(table.threadClientId)
      .where(isNull(table.readAt)),
  ],
);

/** One row for each client with messages, so that the list scans none of them. */
export const threads = pgTable(
  'threads',
  {
    clientId: clientId().primaryKey(),
    practiceId: practiceId(),
    lastPosition: integer().notNull(),
    lastMessageAt: instant().notNull(),
  },
  table => [
    index('threads_by_recency').on(
      table.practiceId,
      table.lastMessageAt,
      table.clientId,
    ),
  ],
);

/** Each member's own marks. A row is there only while something is unread. */
export const unreadThreads = pgTable(
  'unread_threads',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    clientId: clientId(),
    count: integer().notNull(),
    lastReceivedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.clientId, table.memberId] }),
    index('unread_threads_by_recency').on(
      table.memberId,
      table.lastReceivedAt,
      table.clientId,
    ),
  ],
);

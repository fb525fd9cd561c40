import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { clients } from '../clients/tables.js';
import { instant, primaryId, version } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const tasks = pgTable(
  'tasks',
  {
    id: primaryId(),
    practiceId: practiceId(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    title: text().notNull(),
    dueAt: date().notNull(),
    doneAt: instant(),
    linkType: text(),
    linkId: uuid(),
    /** The client whom the linked record is about. */
    clientId: uuid().references(() => clients.id),
    auto: boolean().notNull().default(false),
    version: version(),
  },
  table => [
    index('tasks_open')
      .on(table.memberId, table.dueAt, table.id)
      .where(sql`done_at is null`),
    index('tasks_done')
      .on(table.memberId, table.doneAt, table.id)
      .where(sql`done_at is not null`),
    index('tasks_by_client').on(table.clientId),
    uniqueIndex('tasks_open_once')
      .on(table.linkId, table.memberId)
      .where(sql`auto and done_at is null`),
  ],
);

import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

export const activity = pgTable(
  'activity',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    practiceId: uuid().notNull(),
    type: text().notNull(),
    refType: text().notNull(),
    refId: uuid().notNull(),
    clientId: uuid().notNull(),
    /** A visit's practitioner, who sees the entry even once the client is not theirs. */
    memberId: uuid(),
    /** Null when the client or the web platform acted. */
    actorId: uuid(),
    createdAt: instant().notNull(),
  },
  table => [
    index('activity_by_practice').on(
      table.practiceId,
      table.createdAt,
      table.id,
    ),
    index('activity_by_client').on(table.clientId, table.createdAt, table.id),
    index('activity_by_member').on(table.memberId, table.createdAt, table.id),
  ],
);

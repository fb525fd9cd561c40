import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { clients } from '../clients/tables.js';
import { instant } from '../database/columns.js';
import { members } from '../members/tables.js';

/** Each member's own clients. Only triggers write it. */
export const clientTies = pgTable(
  'client_ties',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    clientId: uuid()
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    reasons: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.clientId] }),
    index('client_ties_by_client').on(table.clientId),
  ],
);

export const auditLog = pgTable('audit_log', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  practiceId: uuid().notNull(),
  /** Null for the platform. */
  actorId: uuid(),
  action: text().notNull(),
  refId: uuid().notNull(),
  at: instant().notNull(),
});

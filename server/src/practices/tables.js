import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../database/columns.js';

export const practices = pgTable('practices', {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
});

/** The column that ties a record to its practice. */
export const practiceId = () =>
  uuid()
    .notNull()
    .references(() => practices.id);

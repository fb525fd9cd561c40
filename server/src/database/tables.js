import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const claimedIds = pgTable('claimed_ids', {
  id: uuid().primaryKey(),
  digest: text().notNull(),
});

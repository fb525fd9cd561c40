import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.js';

export const users = pgTable('users', {
  id: primaryId(),
  /** In lower case. */
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
});

/** One phone's stay, from signing in until signing out. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedDigest: text(),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_ins_by_user').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    digest: text().primaryKey(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. */
    parentDigest: text(),
  },
  table => [index('refresh_tokens_by_sign_in').on(table.signInId)],
);

export const loginAttempts = pgTable('login_attempts', {
  emailDigest: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

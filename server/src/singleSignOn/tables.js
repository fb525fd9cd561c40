import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import { instant } from '../database/columns.js';

/** A single sign-on that is under way. */
export const signOnAttempts = pgTable('sign_on_attempts', {
  state: text().primaryKey(),
  /** PKCE between this server and the provider. */
  providerVerifier: text().notNull(),
  /** PKCE between the phone and this server. */
  phoneChallenge: text().notNull(),
  /** These two are set once the provider has vouched for someone. */
  userId: uuid().references(() => users.id),
  codeDigest: text().unique(),
  expiresAt: instant().notNull(),
});

import { ROLES } from '@chicory/domain/permissions';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import { instant, primaryId, version } from '../database/columns.js';
import { practiceId } from '../practices/tables.js';

export const memberRole = pgEnum('member_role', ROLES);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    practiceId: practiceId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: memberRole().notNull(),
    scribeEnabled: boolean().notNull().default(false),
    seesAllClients: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    title: text(),
    registrationNumber: text(),
    version: version(),
  },
  table => [
    uniqueIndex('members_by_user').on(table.userId, table.practiceId),
    index('members_by_practice').on(table.practiceId),
  ],
);

export const inviteDelivery = pgEnum('invite_delivery', [
  'sending',
  'sent',
  'failed',
]);

/** Invitations that are still open. Accepting or withdrawing one deletes it. */
export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    practiceId: practiceId(),
    email: text().notNull(),
    role: memberRole().notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => members.id),
    /** Of the secret in the latest link. Null until that is mailed. */
    keyDigest: text(),
    delivery: inviteDelivery().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    uniqueIndex('invites_by_email').on(table.practiceId, table.email),
    uniqueIndex('invites_by_key').on(table.keyDigest),
  ],
);

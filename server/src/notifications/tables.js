import { NOTIFICATION_EVENTS } from '@chicory/domain/notifications';
import {
  boolean,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { signIns } from '../auth/tables.js';
import { members } from '../members/tables.js';

/** Email is on because push reaches a closed app only through a gateway. */
export const DEFAULT_CHANNELS = { push: true, email: true, sms: false };

export const notificationEvent = pgEnum(
  'notification_event',
  NOTIFICATION_EVENTS,
);

/** A member with no row for an event has the defaults. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    event: notificationEvent().notNull(),
    push: boolean().notNull().default(DEFAULT_CHANNELS.push),
    email: boolean().notNull().default(DEFAULT_CHANNELS.email),
    sms: boolean().notNull().default(DEFAULT_CHANNELS.sms),
  },
  table => [primaryKey({ columns: [table.memberId, table.event] })],
);

export const textNumbers = pgTable('text_numbers', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  phone: text(),
});

/** A token belongs to a sign-in, so it goes however that ends. */
export const pushTokens = pgTable('push_tokens', {
  signInId: uuid()
    .primaryKey()
    .references(() => signIns.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});

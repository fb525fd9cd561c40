import { isNull } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { clients } from '../clients/tables.js';
import { instant } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const mediaOwner = pgEnum('media_owner', ['message', 'scribeJob']);

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    practiceId: practiceId(),
    /** Null when it came from the client app. */
    uploadedBy: uuid().references(() => members.id),
    mime: text().notNull(),
    size: integer().notNull(),
    received: integer().notNull().default(0),
    lastChunkAt: instant().notNull(),
    /** Null until it is whole. A cleaned photo's differs from its `size`. */
    storedSize: integer(),
    /** These three are null until a record claims it. */
    ownerType: mediaOwner(),
    ownerId: uuid(),
    clientId: uuid().references(() => clients.id),
  },
  table => [
    index('media_unclaimed').on(table.lastChunkAt).where(isNull(table.ownerId)),
    index('media_by_client').on(table.clientId),
  ],
);

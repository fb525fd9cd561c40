import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { locations } from '../catalog/tables.js';
import { clockTime, primaryId, version } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const availability = pgTable(
  'availability',
  {
    id: primaryId(),
    practiceId: practiceId(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** 0 is Sunday. */
    weekday: integer().notNull(),
    start: clockTime().notNull(),
    end: clockTime().notNull(),
    /** Null means any location. */
    locationId: uuid().references(() => locations.id),
    version: version(),
  },
  table => [
    index('availability_by_member').on(table.practiceId, table.memberId),
  ],
);

export const availabilityExceptions = pgTable(
  'availability_exceptions',
  {
    id: primaryId(),
    practiceId: practiceId(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** Shared by dates that were added together, as a vacation is. */
    groupId: uuid().notNull().defaultRandom(),
    date: date().notNull(),
    available: boolean().notNull(),
    /** Both null for the whole day. */
    start: clockTime(),
    end: clockTime(),
  },
  table => [
    index('availability_exceptions_by_group').on(table.groupId),
    index('availability_exceptions_by_member').on(
      table.practiceId,
      table.memberId,
      table.date,
    ),
  ],
);

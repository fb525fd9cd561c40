import { and, eq, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from '../appointments/tables.js';
import { clientId } from '../clients/tables.js';
import { instant, primaryId } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const videoRoomStatus = pgEnum('video_room_status', [
  'open',
  'live',
  'ended',
]);

// A literal, because a partial index cannot serve a parameter.
export const notEnded = table => sql`${table.status} <> 'ended'`;

export const videoRooms = pgTable(
  'video_rooms',
  {
    id: primaryId(),
    practiceId: practiceId(),
    clientId: clientId(),
    appointmentId: uuid().references(() => appointments.id),
    /** Null when the client came first. */
    openedBy: uuid().references(() => members.id),
    /** The secret in the client's link. */
    providerRoomId: text().notNull(),
    status: videoRoomStatus().notNull().default('open'),
    /** Raised by each change of seats, so that a late roster can be told from a new one. */
    revision: integer().notNull().default(0),
    admittedGuestId: uuid(),
    admittedBy: uuid().references(() => members.id),
    notifiedAt: instant(),
    startedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('video_rooms_by_link').on(table.providerRoomId),
    uniqueIndex('video_rooms_open_by_visit')
      .on(table.appointmentId)
      .where(notEnded(table)),
    index('video_rooms_open')
      .on(table.practiceId, table.createdAt, table.id)
      .where(notEnded(table)),
    index('video_rooms_by_client').on(table.clientId),
  ],
);

/** Who is in a room now. A seat lapses unless the process with its socket keeps renewing it. */
export const videoSeats = pgTable(
  'video_seats',
  {
    roomId: uuid()
      .notNull()
      .references(() => videoRooms.id),
    isHost: boolean().notNull(),
    /** A host's member id, or the id that a guest's page made up. */
    personId: uuid().notNull(),
    socketId: text().notNull(),
    since: instant().notNull(),
    heldUntil: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.roomId, table.isHost, table.personId] }),
  ],
);

export function isOpenRoomOf(appointmentId) {
  return and(eq(videoRooms.appointmentId, appointmentId), notEnded(videoRooms));
}

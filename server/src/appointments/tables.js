import { STATUSES } from '@chicory/domain/appointmentStatus';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { locations, services } from '../catalog/tables.js';
import { clientId } from '../clients/tables.js';
import { instant, primaryId, version } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const appointmentStatus = pgEnum('appointment_status', STATUSES);
export const appointmentSource = pgEnum('appointment_source', [
  'app',
  'web',
  'client',
]);

export const appointments = pgTable(
  'appointments',
  {
    id: primaryId(),
    practiceId: practiceId(),
    clientId: clientId(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    start: instant().notNull(),
    end: instant().notNull(),
    status: appointmentStatus().notNull().default('booked'),
    cancelReason: text(),
    noteToClient: text(),
    source: appointmentSource().notNull().default('app'),
    /** Where it was last rescheduled or cancelled, if it ever was. */
    changeSource: appointmentSource(),
    /** Shared by visits that were booked as one repeating series. */
    seriesId: uuid(),
    version: version(),
  },
  table => [
    index('appointments_by_start').on(table.practiceId, table.start, table.id),
    index('appointments_by_member').on(table.memberId, table.start, table.id),
    index('appointments_by_service').on(table.serviceId),
    index('appointments_by_location').on(table.locationId),
    index('appointments_by_client').on(table.clientId, table.start, table.id),
    // The search for overlaps looks back one day, and no further.
    check(
      'appointments_last_up_to_a_day',
      sql`${table.end} - ${table.start} between '1 minute' and '24 hours'`,
    ),
  ],
);

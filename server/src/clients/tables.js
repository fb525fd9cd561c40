import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, version } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const clients = pgTable(
  'clients',
  {
    id: primaryId(),
    practiceId: practiceId(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    dob: date(),
    email: text(),
    phone: text(),
    address: text(),
    emergencyContact: text(),
    primaryPractitionerId: uuid().references(() => members.id),
    archived: boolean().notNull().default(false),
    /** These two are made by domain/search. */
    sortName: text().notNull().default(''),
    searchText: text().notNull().default(''),
    version: version(),
  },
  table => [
    index('clients_by_name').on(
      table.practiceId,
      table.archived,
      table.sortName,
      table.id,
    ),
    // With fastupdate, each search would also scan all that awaits a vacuum.
    index('clients_by_search_text')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
  ],
);

/** The column that ties a record to its client, and so gives them a history. */
export const clientId = () =>
  uuid()
    .notNull()
    .references(() => clients.id);

/** For a query that joins the client. */
export const clientName = sql`${clients.firstName} || ' ' || ${clients.lastName}`;

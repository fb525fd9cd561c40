import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { primaryId, version } from '../database/columns.js';
import { practiceId } from '../practices/tables.js';

export const taxRates = pgTable(
  'tax_rates',
  {
    id: primaryId(),
    practiceId: practiceId(),
    name: text().notNull(),
    percent: numeric({ precision: 5, scale: 3 }).notNull(),
    active: boolean().notNull().default(true),
    version: version(),
  },
  table => [index('tax_rates_by_practice').on(table.practiceId)],
);

export const services = pgTable(
  'services',
  {
    id: primaryId(),
    practiceId: practiceId(),
    name: text().notNull(),
    durationMin: integer().notNull(),
    price: numeric({ precision: 12, scale: 2 }).notNull(),
    taxRateId: uuid().references(() => taxRates.id),
    active: boolean().notNull().default(true),
    version: version(),
  },
  table => [index('services_by_practice').on(table.practiceId)],
);

export const locations = pgTable(
  'locations',
  {
    id: primaryId(),
    practiceId: practiceId(),
    name: text().notNull(),
    address: text(),
    isVirtual: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    version: version(),
  },
  table => [index('locations_by_practice').on(table.practiceId)],
);

export const holidays = pgTable(
  'holidays',
  {
    id: primaryId(),
    practiceId: practiceId(),
    date: date().notNull(),
    /** Null closes every location. */
    locationId: uuid().references(() => locations.id),
    label: text().notNull(),
    version: version(),
  },
  table => [index('holidays_by_date').on(table.practiceId, table.date)],
);

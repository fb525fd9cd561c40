import { customType, integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** To the millisecond, as a JavaScript Date is, so that cursors are exact. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Raised by the raise_version trigger. */
export const version = () => integer().notNull().default(1);

/** 'HH:mm' on the practice's clock. */
export const clockTime = customType({
  dataType: () => 'time',
  fromDriver: value => value.slice(0, 5),
});

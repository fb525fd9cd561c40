import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../http/errors.js';

// A cursor holds the sort values of the last row sent, so a late page costs
// what the first one does.

/** Completes the sort values that a first page starts from. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const sortValues = z.array(z.union([z.string(), z.number()]));

export function readCursor(cursor, length) {
  try {
    return sortValues
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalid({ cursor: 'Use a cursor that this list gave out' });
  }
}

/** The condition for rows past `cursor`, in a list ordered by `columns`. */
export function afterCursor(cursor, columns, direction = 'asc') {
  if (!cursor) {
    return undefined;
  }
  const values = readCursor(cursor, columns.length);
  return direction === 'asc'
    ? sql`${columns} > ${values}`
    : sql`${columns} < ${values}`;
}

/** Takes up to `limit + 1` rows: the extra one shows that a next page exists. */
export function toPage(rows, limit, sortValuesOf) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(sortValuesOf(items.at(-1)))).toString(
          'base64url',
        )
      : null;
  return { items, nextCursor };
}

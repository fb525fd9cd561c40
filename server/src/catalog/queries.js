import { and, eq } from 'drizzle-orm';
import { afterCursor, toPage } from '../database/paging.js';
import { invalid, notFound } from '../http/errors.js';
import { holidays, locations, services, taxRates } from './tables.js';

// The catalog has four kinds of entry, which are read and written alike.

export const SERVICE = {
  name: 'service',
  noun: 'service',
  table: services,
  sortBy: 'name',
};
export const LOCATION = {
  name: 'location',
  noun: 'location',
  table: locations,
  sortBy: 'name',
};
export const HOLIDAY = {
  name: 'holiday',
  noun: 'holiday',
  table: holidays,
  sortBy: 'date',
};
export const TAX_RATE = {
  name: 'taxRate',
  noun: 'tax rate',
  table: taxRates,
  sortBy: 'name',
};

export async function listEntries(
  db,
  actor,
  { table, sortBy },
  { cursor, limit },
) {
  const order = [table[sortBy], table.id];
  const rows = await db
    .select()
    .from(table)
    .where(
      and(eq(table.practiceId, actor.practiceId), afterCursor(cursor, order)),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, entry => [entry[sortBy], entry.id]);
}

export async function requireEntry(
  db,
  actor,
  { table, noun },
  id,
  { lock } = {},
) {
  const query = db
    .select()
    .from(table)
    .where(and(eq(table.id, id), eq(table.practiceId, actor.practiceId)));
  const [entry] = await (lock ? query.for(lock) : query);
  if (!entry) {
    throw notFound(noun);
  }
  return entry;
}

/** A record may keep a retired entry that it already has, but not choose one. */
export async function checkChoice(tx, actor, kind, chosenId, currentId) {
  if (!chosenId || chosenId === currentId) {
    return;
  }
  const entry = await requireEntry(tx, actor, kind, chosenId, {
    lock: 'key share',
  });
  if (!entry.active) {
    throw invalid({ [`${kind.name}Id`]: `This ${kind.noun} is retired` });
  }
}

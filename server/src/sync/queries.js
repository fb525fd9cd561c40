import { addDays, datesIn } from '@chicory/domain/dates';
import { and, between, sql } from 'drizzle-orm';
import { amongSeenVisits, selectFromVisits } from '../appointments/queries.js';
import { appointments } from '../appointments/tables.js';
import { users } from '../auth/tables.js';
import { locations, services } from '../catalog/tables.js';
import { allSeenClients } from '../clients/queries.js';
import { clientName, clients } from '../clients/tables.js';
import { afterCursor, toPage } from '../database/paging.js';
import { videoRooms } from '../video/tables.js';

// Stamps are worked out from the rows on each call. So they cost a write
// nothing, and follow plain SQL and changes of scope with no trigger.

/** Changes when a row joins or leaves its group, or any of these values does. */
const stampOf = values =>
  sql`sum(hashtextextended(concat_ws('|', ${sql.join(values, sql`, `)}), 0))`;

const byFirstColumn = sql`1`;

/** The stamp of each date that has visits. */
export async function stampDays(db, actor, range) {
  const dates = datesIn(range);
  const starts = dates.map(actor.time.startOfDay);
  const end = actor.time.startOfDay(addDays(range.to, 1));
  const fields = {
    number: sql`width_bucket(${appointments.start}, ${sql.param(starts)}::timestamptz[])`,
    stamp: stampOf([
      appointments.id,
      appointments.version,
      clientName,
      users.name,
      services.name,
      locations.name,
      locations.isVirtual,
      videoRooms.id,
    ]),
  };
  const days = await selectFromVisits(
    db,
    actor,
    fields,
    amongSeenVisits(actor),
    sql`${appointments.start} >= ${starts[0]}`,
    sql`${appointments.start} < ${end}`,
  ).groupBy(byFirstColumn);
  return Object.fromEntries(
    days.map(({ number, stamp }) => [dates[number - 1], stamp]),
  );
}

/** domain/clientIndex's `initialOf`, whatever the database's collation. */
const initial = sql`greatest('a', least('z', left(${clients.sortName}, 1) collate "C"))`;

/** The stamp of each initial that has clients. */
export async function stampInitials(db, actor) {
  const groups = await db
    .select({ initial, stamp: stampOf([clients.id, clients.version]) })
    .from(clients)
    .where(allSeenClients(actor))
    .groupBy(byFirstColumn);
  return Object.fromEntries(groups.map(group => [group.initial, group.stamp]));
}

/** Clients, archived ones too, from one initial to another, both included. */
export async function listClientsByInitial(
  db,
  actor,
  { from, to, cursor, limit },
) {
  const order = [clients.archived, clients.sortName, clients.id];
  const rows = await db
    .select()
    .from(clients)
    .where(
      and(
        allSeenClients(actor),
        between(initial, from, to),
        afterCursor(cursor, order),
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ archived, sortName, id }) => [
    String(archived),
    sortName,
    id,
  ]);
}

import { DAY_MS } from '@chicory/domain/dates';
import { and, between, eq, sql } from 'drizzle-orm';
import { preparedInScope } from '../access/scope.js';
import {
  availability,
  availabilityExceptions,
} from '../availability/tables.js';
import { holidays } from '../catalog/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { members } from '../members/tables.js';
import { visibleVisits } from './queries.js';
import { appointments } from './tables.js';

const memberId = sql.placeholder('memberId');

function isOnDates(column) {
  return between(
    column,
    sql.placeholder('firstDate'),
    sql.placeholder('lastDate'),
  );
}

function isOfMember(table, actor) {
  return and(
    eq(table.practiceId, actor.practiceId),
    eq(table.memberId, memberId),
  );
}

/** Selects rows as one JSON array, so that several lists share a round trip. */
function selectList(db, fields) {
  const pairs = Object.entries(fields).map(
    ([name, value]) => sql`'${sql.raw(name)}', ${value}`,
  );
  return db.select({
    list: sql`coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)})), '[]')`,
  });
}

function listVisits(db, actor) {
  const { id, start, end, status } = appointments;
  const nameIfSeen = sql`case when ${visibleVisits(actor)} then ${clientName} end`;
  return selectList(db, { id, start, end, status, clientName: nameIfSeen })
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(
      and(
        eq(appointments.memberId, memberId),
        sql`${start} between ${sql.placeholder('dayBefore')} and ${sql.placeholder('end')}`,
        sql`${end} > ${sql.placeholder('start')}`,
      ),
    );
}

function listHolidays(db, actor) {
  const { date, locationId, label } = holidays;
  return selectList(db, { date, locationId, label })
    .from(holidays)
    .where(and(eq(holidays.practiceId, actor.practiceId), isOnDates(date)));
}

function listHours(db, actor) {
  const { weekday, start, end, locationId } = availability;
  return selectList(db, { weekday, start, end, locationId })
    .from(availability)
    .where(isOfMember(availability, actor));
}

function listExceptions(db, actor) {
  const { date, available, start, end } = availabilityExceptions;
  return selectList(db, { date, available, start, end })
    .from(availabilityExceptions)
    .where(and(isOfMember(availabilityExceptions, actor), isOnDates(date)));
}

const selectSchedule = preparedInScope('select_schedule', (db, actor) =>
  db
    .select({
      visits: sql`${listVisits(db, actor)}`,
      holidays: sql`${listHolidays(db, actor)}`,
      hours: sql`${listHours(db, actor)}`,
      exceptions: sql`${listExceptions(db, actor)}`,
    })
    .from(members)
    .where(eq(members.id, memberId)),
);

/** All that a visit of this member's between two instants could clash with. */
export async function loadSchedule(db, actor, period) {
  // The platform passes our warnings on to a client, who must learn no name.
  const seesAllClients = actor.seesAllClients && actor.role !== 'platform';
  const [schedule] = await selectSchedule(
    db,
    { ...actor, seesAllClients },
    {
      ...period,
      dayBefore: new Date(new Date(period.start) - DAY_MS),
      firstDate: actor.time.dateOf(period.start),
      lastDate: actor.time.dateOf(period.end),
    },
  );
  return schedule;
}

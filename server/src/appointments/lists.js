import { addDays } from '@chicory/domain/dates';
import { and, desc, eq, not, or, sql } from 'drizzle-orm';
import { preparedPage } from '../access/scope.js';
import { requireClient } from '../clients/queries.js';
import { LOWEST_ID, readCursor, toPage } from '../database/paging.js';
import { amongSeenVisits, isOpenVisit, selectVisits } from './queries.js';
import { appointments } from './tables.js';

const position = sql`(${appointments.start}, ${appointments.id})`;
const cursorPosition = sql`(${sql.placeholder('cursorStart')}, ${sql.placeholder('cursorId')})`;

function soonestFirst(db, actor, ...conditions) {
  return selectVisits(
    db,
    actor,
    sql`${position} > ${cursorPosition}`,
    ...conditions,
  ).orderBy(appointments.start, appointments.id);
}

function latestFirst(db, actor, ...conditions) {
  return selectVisits(
    db,
    actor,
    sql`${position} < ${cursorPosition}`,
    ...conditions,
  ).orderBy(desc(appointments.start), desc(appointments.id));
}

/** The first page begins at the instant `edge`. */
async function readPage(query, db, actor, { edge, cursor, limit, ...values }) {
  const [cursorStart, cursorId] = cursor
    ? readCursor(cursor, 2)
    : [edge, LOWEST_ID];
  const rows = await query(db, actor, {
    ...values,
    cursorStart,
    cursorId,
    limit,
  });
  return toPage(rows, limit, visit => [visit.start, visit.id]);
}

const matchesFilters = and(
  sql`${appointments.start} < ${sql.placeholder('before')}`,
  sql`(${appointments.locationId} = ${sql.placeholder('locationId')}) is not false`,
  or(isOpenVisit, sql`not ${sql.placeholder('open')}`),
);

const practiceCalendar = preparedPage('practice_calendar', (db, actor, limit) =>
  soonestFirst(db, actor, matchesFilters, amongSeenVisits(actor)).limit(limit),
);

const memberCalendar = preparedPage('member_calendar', (db, actor, limit) =>
  soonestFirst(
    db,
    actor,
    matchesFilters,
    eq(appointments.memberId, sql.placeholder('memberId')),
  ).limit(limit),
);

/** Visits that start from one practice date to another, both included. */
export function listAppointments(db, actor, { from, to, ...filters }) {
  const query = filters.memberId ? memberCalendar : practiceCalendar;
  return readPage(query, db, actor, {
    locationId: null,
    open: false,
    ...filters,
    edge: from ? actor.time.startOfDay(from) : '-infinity',
    before: to ? actor.time.startOfDay(addDays(to, 1)) : 'infinity',
  });
}

const isOfClient = eq(appointments.clientId, sql.placeholder('clientId'));
const isUpcoming = and(
  isOpenVisit,
  sql`${appointments.end} > ${sql.placeholder('now')}`,
);

const CLIENT_LISTS = {
  upcoming: {
    edge: '-infinity',
    query: preparedPage('upcoming_visits', (db, actor, limit) =>
      soonestFirst(db, actor, isOfClient, isUpcoming).limit(limit),
    ),
  },
  history: {
    edge: 'infinity',
    query: preparedPage('visit_history', (db, actor, limit) =>
      latestFirst(db, actor, isOfClient, not(isUpcoming)).limit(limit),
    ),
  },
};

export async function listClientVisits(
  db,
  actor,
  clientId,
  { when, ...paging },
) {
  const { query, edge } = CLIENT_LISTS[when];
  const page = await readPage(query, db, actor, {
    ...paging,
    edge,
    clientId,
    now: actor.now,
  });
  if (page.items.length === 0) {
    await requireClient(db, actor, clientId);
  }
  return page;
}

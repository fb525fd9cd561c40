import { OPEN_STATUSES } from '@chicory/domain/appointmentStatus';
import { addDays } from '@chicory/domain/dates';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  not,
  or,
  sql,
} from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { users } from '../auth/tables.js';
import { locations, services } from '../catalog/tables.js';
import { requireClient } from '../clients/queries.js';
import { clientName, clients } from '../clients/tables.js';
import { readCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { members } from '../members/tables.js';
import { isOpenRoomOf, videoRooms } from '../video/tables.js';
import { appointments } from './tables.js';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export const isOpenVisit = inArray(appointments.status, OPEN_STATUSES);

/** A member sees their own visits, and every visit of the clients they see. */
export function visibleVisits(actor) {
  return and(
    eq(appointments.practiceId, actor.practiceId),
    or(
      eq(appointments.memberId, actor.id),
      seesClient(actor, appointments.clientId),
    ),
  );
}

/** This visit and the later ones of its series. */
export function restOfSeries(visit) {
  return and(
    eq(appointments.clientId, visit.clientId),
    gte(appointments.start, visit.start),
    or(
      eq(appointments.id, visit.id),
      eq(appointments.seriesId, visit.seriesId),
    ),
  );
}

/** Visits as replies show them, within the actor's scope. */
export function selectVisits(db, actor, ...conditions) {
  return db
    .select({
      ...getTableColumns(appointments),
      clientName,
      memberName: users.name,
      serviceName: services.name,
      locationName: locations.name,
      isVirtual: locations.isVirtual,
      videoRoomId: videoRooms.id,
    })
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .innerJoin(members, eq(members.id, appointments.memberId))
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(services, eq(services.id, appointments.serviceId))
    .innerJoin(locations, eq(locations.id, appointments.locationId))
    .leftJoin(videoRooms, isOpenRoomOf(appointments.id))
    .where(and(visibleVisits(actor), ...conditions));
}

const selectVisit = preparedInScope('select_visit', (db, actor) =>
  selectVisits(db, actor, eq(appointments.id, sql.placeholder('id'))),
);

export async function getAppointment(db, actor, id) {
  const [visit] = await selectVisit(db, actor, { id });
  if (!visit) {
    throw notFound('visit');
  }
  return visit;
}

const position = sql`(${appointments.start}, ${appointments.id})`;
const cursorPosition = sql`(${sql.placeholder('cursorStart')}, ${sql.placeholder('cursorId')})`;

function soonestFirst(db, actor, ...conditions) {
  return selectVisits(
    db,
    actor,
    sql`${position} > ${cursorPosition}`,
    ...conditions,
  )
    .orderBy(appointments.start, appointments.id)
    .limit(sql.placeholder('limit'));
}

function latestFirst(db, actor, ...conditions) {
  return selectVisits(
    db,
    actor,
    sql`${position} < ${cursorPosition}`,
    ...conditions,
  )
    .orderBy(desc(appointments.start), desc(appointments.id))
    .limit(sql.placeholder('limit'));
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
    limit: limit + 1,
  });
  return toPage(rows, limit, visit => [visit.start, visit.id]);
}

const matchesFilters = and(
  sql`${appointments.start} < ${sql.placeholder('before')}`,
  sql`(${appointments.locationId} = ${sql.placeholder('locationId')}) is not false`,
  or(isOpenVisit, sql`not ${sql.placeholder('open')}`),
);

const practiceCalendar = preparedInScope('practice_calendar', (db, actor) =>
  soonestFirst(db, actor, matchesFilters),
);

const memberCalendar = preparedInScope('member_calendar', (db, actor) =>
  soonestFirst(
    db,
    actor,
    matchesFilters,
    eq(appointments.memberId, sql.placeholder('memberId')),
  ),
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
    query: preparedInScope('upcoming_visits', (db, actor) =>
      soonestFirst(db, actor, isOfClient, isUpcoming),
    ),
  },
  history: {
    edge: 'infinity',
    query: preparedInScope('visit_history', (db, actor) =>
      latestFirst(db, actor, isOfClient, not(isUpcoming)),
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

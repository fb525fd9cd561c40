import { OPEN_STATUSES } from '@chicory/domain/appointmentStatus';
import { and, eq, getTableColumns, gte, inArray, or, sql } from 'drizzle-orm';
import {
  amongSeenClients,
  preparedInScope,
  seesClient,
} from '../access/scope.js';
import { users } from '../auth/tables.js';
import { locations, services } from '../catalog/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { notFound } from '../http/errors.js';
import { members } from '../members/tables.js';
import { isOpenRoomOf, videoRooms } from '../video/tables.js';
import { appointments } from './tables.js';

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

/** Added to `visibleVisits` in a list across the practice, as `amongSeenClients` explains. */
export function amongSeenVisits(actor) {
  return or(
    eq(appointments.memberId, actor.id),
    amongSeenClients(actor, appointments.clientId),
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

/** `fields` of the visits in the actor's scope, and of the records that they name. */
export function selectFromVisits(db, actor, fields, ...conditions) {
  return db
    .select(fields)
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .innerJoin(members, eq(members.id, appointments.memberId))
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(services, eq(services.id, appointments.serviceId))
    .innerJoin(locations, eq(locations.id, appointments.locationId))
    .leftJoin(videoRooms, isOpenRoomOf(appointments.id))
    .where(and(visibleVisits(actor), ...conditions));
}

/** Visits as replies show them. */
export function selectVisits(db, actor, ...conditions) {
  const fields = {
    ...getTableColumns(appointments),
    clientName,
    memberName: users.name,
    serviceName: services.name,
    locationName: locations.name,
    isVirtual: locations.isVirtual,
    videoRoomId: videoRooms.id,
  };
  return selectFromVisits(db, actor, fields, ...conditions);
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

import { OPEN_STATUSES } from '@chicory/domain/appointmentStatus';
import { LINK_HOURS } from '@chicory/domain/schemas/video';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { seesClient } from '../access/scope.js';
import { appointments } from '../appointments/tables.js';
import { notEnded, videoRooms, videoSeats } from './tables.js';

// A room follows its visit when that is moved, handed over or cancelled, so
// each of these needs the visit joined, as `roomsWithVisit` does.

export function roomsWithVisit(db, fields) {
  return db
    .select(fields)
    .from(videoRooms)
    .leftJoin(appointments, eq(appointments.id, videoRooms.appointmentId));
}

export const practitionerId = sql`coalesce(${appointments.memberId}, ${videoRooms.openedBy})`;

export function visibleRooms(actor) {
  return and(
    eq(videoRooms.practiceId, actor.practiceId),
    or(eq(practitionerId, actor.id), seesClient(actor, videoRooms.clientId)),
  );
}

/** Whether the room's link still works. */
export function isUsable(now) {
  const lastEvent = sql`greatest(${videoRooms.createdAt}, ${appointments.end}, ${videoRooms.startedAt})`;
  return and(
    notEnded(videoRooms),
    sql`${lastEvent} + make_interval(hours => ${LINK_HOURS}) > ${now}`,
    or(
      isNull(appointments.id),
      inArray(appointments.status, OPEN_STATUSES),
      eq(videoRooms.status, 'live'),
    ),
  );
}

/** Every guest is waiting, but for the admitted one while a host is there. */
export function waitingCount(now) {
  return sql`(
    select count(*)::int from ${videoSeats} guest
    left join ${videoSeats} host
      on host.room_id = guest.room_id and host.is_host and host.held_until > ${now}
      and guest.person_id = ${videoRooms.admittedGuestId}
    where guest.room_id = ${videoRooms.id} and not guest.is_host and guest.held_until > ${now}
      and host.room_id is null
  )`;
}

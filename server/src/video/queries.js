import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { preparedInScope } from '../access/scope.js';
import { appointments } from '../appointments/tables.js';
import { users } from '../auth/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { afterCursor, toPage } from '../database/paging.js';
import { notFound, refused } from '../http/errors.js';
import { members } from '../members/tables.js';
import {
  isUsable,
  practitionerId,
  roomsWithVisit,
  visibleRooms,
  waitingCount,
} from './conditions.js';
import { videoRooms } from './tables.js';

function describedRooms(db, now) {
  return roomsWithVisit(db, {
    ...getTableColumns(videoRooms),
    status: sql`case when ${isUsable(now)} then ${videoRooms.status} else 'ended' end`,
    waitingCount: waitingCount(now),
    visitStart: appointments.start,
    clientName,
    memberId: members.id,
    memberName: users.name,
  })
    .innerJoin(clients, eq(clients.id, videoRooms.clientId))
    .innerJoin(members, eq(members.id, practitionerId))
    .innerJoin(users, eq(users.id, members.userId));
}

const selectRoom = preparedInScope('select_video_room', (db, actor) =>
  describedRooms(db, sql.placeholder('now')).where(
    and(eq(videoRooms.id, sql.placeholder('id')), visibleRooms(actor)),
  ),
);

export async function requireRoom(db, actor, id) {
  const [room] = await selectRoom(db, actor, { id, now: actor.now });
  if (!room) {
    throw notFound('video room');
  }
  return room;
}

export async function requireOpenRoom(db, actor, id) {
  const room = await requireRoom(db, actor, id);
  if (room.status === 'ended') {
    throw roomEnded();
  }
  return room;
}

export const roomEnded = () =>
  refused('room_ended', 'This video visit has ended.');

/** Rooms where someone waits come first, and then the newest. */
export async function listOpenRooms(db, actor, { cursor, limit }) {
  const order = [waitingCount(actor.now), videoRooms.createdAt, videoRooms.id];
  const rows = await describedRooms(db, actor.now)
    .where(
      and(
        visibleRooms(actor),
        isUsable(actor.now),
        afterCursor(cursor, order, 'desc'),
      ),
    )
    .orderBy(...order.map(desc))
    .limit(limit + 1);
  return toPage(rows, limit, room => [
    room.waitingCount,
    room.createdAt,
    room.id,
  ]);
}

/** Null for a link that is unknown, ended or expired, so that the three look alike. */
export async function findRoomIdByLink(db, key, now) {
  const [room] = await roomsWithVisit(db, { id: videoRooms.id }).where(
    and(eq(videoRooms.providerRoomId, key), isUsable(now)),
  );
  return room?.id ?? null;
}

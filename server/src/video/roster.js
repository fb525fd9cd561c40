import { and, eq, gt } from 'drizzle-orm';
import { videoRooms, videoSeats } from './tables.js';
import { iceServersFor } from './tokens.js';

export const callSockets = io => io.of('/calls');
export const roomChannel = roomId => `room:${roomId}`;

/** Who is in a room: its `host`, its admitted `guest`, and those `waiting`. */
export async function readRoster(db, roomId, now) {
  const rows = await db
    .select({ room: videoRooms, seat: videoSeats })
    .from(videoRooms)
    .leftJoin(
      videoSeats,
      and(eq(videoSeats.roomId, videoRooms.id), gt(videoSeats.heldUntil, now)),
    )
    .where(eq(videoRooms.id, roomId))
    .orderBy(videoSeats.since);

  const [{ room }] = rows;
  const seats = rows.map(row => row.seat).filter(Boolean);
  const guests = seats.filter(seat => !seat.isHost);
  const guest = guests.find(seat => seat.personId === room.admittedGuestId);
  return {
    room,
    now,
    seats,
    host: seats.find(seat => seat.isHost),
    guest,
    waiting: guests.filter(seat => seat !== guest),
  };
}

/** The one seat that a socket may exchange signals with, if there is any. */
export function peerOf({ host, guest }, socketId) {
  if (host?.socketId === socketId) {
    return guest;
  }
  return guest?.socketId === socketId ? host : undefined;
}

/** What one seat is told. A guest learns nothing of the others before Admit. */
export function viewOf(roster, seat, settings) {
  const { room, now } = roster;
  const peer = peerOf(roster, seat.socketId);
  const admitted = seat.isHost || seat === roster.guest;
  const waiting = seat.isHost ? roster.waiting : [];
  return {
    revision: room.revision,
    admitted,
    elapsedMs: admitted && room.startedAt ? now - room.startedAt : null,
    waiting: waiting.map(({ personId, since }) => ({
      id: personId,
      since: since.toISOString(),
    })),
    peer: peer
      ? {
          id: peer.socketId,
          isCalled: seat.isHost,
          iceServers: iceServersFor(settings, room.id, now),
        }
      : null,
  };
}

export function publishRoster(io, roster, settings) {
  for (const seat of roster.seats) {
    callSockets(io)
      .to(seat.socketId)
      .emit('roster', viewOf(roster, seat, settings));
  }
}

export function dismissEveryone(io, roomId) {
  callSockets(io).to(roomChannel(roomId)).emit('dismissed', 'ended');
}

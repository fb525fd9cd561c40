import { can } from '@chicory/domain/permissions';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { loadMemberActor, loadPlatformActor } from '../access/actors.js';
import { audit } from '../access/audit.js';
import { forbidden } from '../http/errors.js';
import { notifyMembers } from '../notifications/notify.js';
import { announceRoom } from './operations.js';
import { requireRoom } from './queries.js';
import { publishRoster, readRoster } from './roster.js';
import { videoRooms, videoSeats } from './tables.js';

// socket.io's heartbeat comes every 25 seconds, so a seat survives one missed renewal.
const SEAT_LIFE_MS = 60_000;
const NOTIFY_AGAIN_AFTER_MS = 5 * 60_000;
const MAX_WAITING = 5;

const heldFrom = now => new Date(now.getTime() + SEAT_LIFE_MS);

function seatOfSocket(roomId, socketId) {
  return and(eq(videoSeats.roomId, roomId), eq(videoSeats.socketId, socketId));
}

function updateRoom(tx, id, changes) {
  return tx.update(videoRooms).set(changes).where(eq(videoRooms.id, id));
}

/**
 * Runs `change(tx, actor, room)` with the room locked, and then tells everyone
 * in it, and Home, how it stands. Gives what `change` gave.
 */
export async function changeSeats(
  { database, io, settings, clock },
  roomId,
  change,
) {
  const now = clock.now();
  const { result, roster } = await database.transaction(async tx => {
    const [{ practiceId }] = await updateRoom(tx, roomId, {
      revision: sql`${videoRooms.revision} + 1`,
    }).returning();
    const actor = await loadPlatformActor(tx, practiceId, now);
    const room = await requireRoom(tx, actor, roomId);
    announceRoom(tx, actor, room);
    return {
      result: await change(tx, actor, room),
      roster: await readRoster(tx, roomId, now),
    };
  });
  publishRoster(io, roster, settings);
  return result;
}

/** Gives `{socketId, reason}` when a socket has to go: this one, or the same person's last. */
export async function takeSeat(tx, actor, room, { pass, socketId }) {
  const { isHost, personId } = pass;
  const roster = await readRoster(tx, room.id, actor.now);
  const earlier = roster.seats.find(
    seat => seat.isHost === isHost && seat.personId === personId,
  );

  if (room.status === 'ended') {
    return { socketId, reason: 'ended' };
  }
  if (!earlier && isHost && roster.host) {
    return { socketId, reason: 'hosted' };
  }
  if (!earlier && !isHost && roster.waiting.length >= MAX_WAITING) {
    return { socketId, reason: 'full' };
  }

  if (isHost) {
    await receiveHost(tx, await loadHost(tx, actor, room, pass), room);
  } else if (personId !== room.admittedGuestId || !roster.host) {
    await reportWaiting(tx, actor, room);
  }

  const hold = { socketId, heldUntil: heldFrom(actor.now) };
  await tx
    .insert(videoSeats)
    .values({ ...hold, roomId: room.id, isHost, personId, since: actor.now })
    .onConflictDoUpdate({
      target: [videoSeats.roomId, videoSeats.isHost, videoSeats.personId],
      set: hold,
    });
  return earlier && { socketId: earlier.socketId, reason: 'replaced' };
}

/** The call is one to one, so whoever was admitted before goes back to waiting. */
export async function admitGuest(tx, actor, room, { pass, socketId, guestId }) {
  const roster = await readRoster(tx, room.id, actor.now);
  const isWaiting = roster.waiting.some(seat => seat.personId === guestId);
  if (
    room.status === 'ended' ||
    roster.host?.socketId !== socketId ||
    !isWaiting
  ) {
    return;
  }
  const host = await loadHost(tx, actor, room, pass);
  await updateRoom(tx, room.id, {
    status: 'live',
    admittedGuestId: guestId,
    admittedBy: host.id,
    startedAt: room.startedAt ?? actor.now,
  });
  await audit(tx, host, 'videoRoom.admit', room.id);
}

export function renewSeat(db, roomId, socketId, now) {
  return db
    .update(videoSeats)
    .set({ heldUntil: heldFrom(now) })
    .where(and(seatOfSocket(roomId, socketId), gt(videoSeats.heldUntil, now)));
}

export function vacateSeat(tx, roomId, socketId) {
  return tx.delete(videoSeats).where(seatOfSocket(roomId, socketId));
}

export function vacateLapsedSeats(tx, actor, room) {
  return tx
    .delete(videoSeats)
    .where(
      and(eq(videoSeats.roomId, room.id), lte(videoSeats.heldUntil, actor.now)),
    );
}

/** Reads the host's access afresh, as an API call would. */
async function loadHost(tx, actor, room, pass) {
  const host = await loadMemberActor(
    tx,
    pass.signInId,
    actor.practiceId,
    actor.now,
  );
  if (!can(host, 'holdVideo')) {
    throw forbidden();
  }
  await requireRoom(tx, host, room.id);
  return host;
}

/** A guest is connected only to the member who admitted them. */
async function receiveHost(tx, host, room) {
  if (room.admittedBy !== host.id) {
    await updateRoom(tx, room.id, { admittedGuestId: null });
  }
  await audit(tx, host, 'videoRoom.join', room.id);
}

/** A client whose connection comes and goes raises one notification, not a stream. */
async function reportWaiting(tx, actor, room) {
  if (room.notifiedAt && actor.now - room.notifiedAt < NOTIFY_AGAIN_AFTER_MS) {
    return;
  }
  await updateRoom(tx, room.id, { notifiedAt: actor.now });
  await notifyMembers(tx, actor, {
    event: 'video_waiting',
    clientId: room.clientId,
    refId: room.id,
    memberId: room.memberId,
  });
}

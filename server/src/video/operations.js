import { randomUUID } from 'node:crypto';
import { isOpen } from '@chicory/domain/appointmentStatus';
import { and, eq, isNotNull } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { getAppointment } from '../appointments/queries.js';
import { newSecret } from '../auth/tokens.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import { announce } from '../database/database.js';
import { refused } from '../http/errors.js';
import { sendMessage } from '../messages/send.js';
import { requireOpenRoom, requireRoom, roomEnded } from './queries.js';
import { isOpenRoomOf, notEnded, videoRooms, videoSeats } from './tables.js';

export function shareUrlOf(room, publicUrl) {
  return room.status === 'ended'
    ? null
    : `${publicUrl}/join/${room.providerRoomId}`;
}

export function announceRoom(tx, actor, { id, clientId, memberId }) {
  announce(tx, actor, {
    kind: 'videoRoom',
    id,
    clientId,
    memberIds: [memberId],
    permission: 'holdVideo',
  });
}

export async function openQuickRoom(tx, actor, { id, clientId }, publicUrl) {
  await requireClient(tx, actor, clientId);
  if (await claimId(tx, actor, 'videoRoom', { id, clientId })) {
    await insertRoom(tx, actor, { id, clientId });
    await sendLink(
      tx,
      actor,
      { roomId: id, messageId: randomUUID() },
      publicUrl,
    );
  }
  return requireRoom(tx, actor, id);
}

/** A visit has one open room, so `id` is used only when there is none yet. */
export async function openVisitRoom(tx, actor, { id, appointmentId }) {
  const visit = await getAppointment(tx, actor, appointmentId);
  const room = await findVisitRoom(tx, actor, visit);
  if (room) {
    return room;
  }
  if (!isOpen(visit)) {
    throw refused(
      'visit_closed',
      'Video can start only for a booked or confirmed visit.',
    );
  }
  if (!(await claimId(tx, actor, 'videoRoom', { id, appointmentId }))) {
    return requireRoom(tx, actor, id);
  }
  await insertRoom(tx, actor, { id, appointmentId, clientId: visit.clientId });
  return findVisitRoom(tx, actor, visit);
}

/** The client may come first to a video visit, but may not reopen one that is over. */
export async function enterVisitAsClient(tx, actor, appointmentId) {
  const visit = await getAppointment(tx, actor, appointmentId);
  const room = await findVisitRoom(tx, actor, visit);
  if (room) {
    return room;
  }
  if (!visit.isVirtual) {
    throw refused('not_video_visit', 'This visit is in person.');
  }
  if (visit.end <= actor.now || (await wasHeld(tx, visit))) {
    throw roomEnded();
  }
  return openVisitRoom(tx, actor, { id: randomUUID(), appointmentId });
}

export async function sendLink(tx, actor, { roomId, messageId }, publicUrl) {
  const room = await requireOpenRoom(tx, actor, roomId);
  const when = room.visitStart
    ? actor.time.format(room.visitStart, '[on] dddd, MMMM D [at] HH:mm')
    : 'now';
  await sendMessage(tx, actor, {
    id: messageId,
    clientId: room.clientId,
    body: `Join your video visit ${when}: ${shareUrlOf(room, publicUrl)}`,
  });
}

/** Ending twice is harmless. Call `dismissEveryone` after the commit. */
export async function endRoom(tx, actor, id) {
  const room = await requireRoom(tx, actor, id);
  const { rowCount } = await tx
    .update(videoRooms)
    .set({ status: 'ended' })
    .where(and(eq(videoRooms.id, id), notEnded(videoRooms)));
  if (rowCount === 1) {
    await tx.delete(videoSeats).where(eq(videoSeats.roomId, id));
    await audit(tx, actor, 'videoRoom.end', id);
    announceRoom(tx, actor, room);
  }
  return requireRoom(tx, actor, id);
}

async function insertRoom(tx, actor, room) {
  const { rowCount } = await tx
    .insert(videoRooms)
    .values({
      ...room,
      practiceId: actor.practiceId,
      openedBy: actor.id,
      providerRoomId: newSecret(),
      createdAt: actor.now,
    })
    // Host and client may open a visit's room at the same moment.
    .onConflictDoNothing();
  if (rowCount === 1) {
    await audit(tx, actor, 'videoRoom.open', room.id);
    announceRoom(tx, actor, await requireRoom(tx, actor, room.id));
  }
}

/** Ends a room that has expired since the last sweep, to make way for a new one. */
async function findVisitRoom(tx, actor, visit) {
  const [row] = await tx
    .select({ id: videoRooms.id })
    .from(videoRooms)
    .where(isOpenRoomOf(visit.id));
  if (!row) {
    return null;
  }
  const room = await requireRoom(tx, actor, row.id);
  if (room.status === 'ended') {
    await endRoom(tx, actor, room.id);
    return null;
  }
  return room;
}

async function wasHeld(tx, visit) {
  const heldRooms = await tx.$count(
    videoRooms,
    and(
      eq(videoRooms.clientId, visit.clientId),
      eq(videoRooms.appointmentId, visit.id),
      isNotNull(videoRooms.startedAt),
    ),
  );
  return heldRooms > 0;
}

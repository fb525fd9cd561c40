import { and, lte, not } from 'drizzle-orm';
import { loadPlatformActor } from '../access/actors.js';
import { isUsable, roomsWithVisit } from './conditions.js';
import { endRoom } from './operations.js';
import { dismissEveryone } from './roster.js';
import { changeSeats, vacateLapsedSeats } from './seats.js';
import { notEnded, videoRooms, videoSeats } from './tables.js';

export const schedule = ['* * * * * sweepVideoRooms ?max=1'];

export default function videoJobs(dependencies) {
  const { database, clock, io } = dependencies;

  async function endExpiredRooms() {
    const now = clock.now();
    const rooms = await roomsWithVisit(database.db, {
      id: videoRooms.id,
      practiceId: videoRooms.practiceId,
    }).where(and(notEnded(videoRooms), not(isUsable(now))));
    for (const room of rooms) {
      const actor = await loadPlatformActor(database.db, room.practiceId, now);
      await database.transaction(tx => endRoom(tx, actor, room.id));
      dismissEveryone(io, room.id);
    }
  }

  /** Seats left by a killed process no longer count, but nobody has been told. */
  async function clearLapsedSeats() {
    const rooms = await database.db
      .selectDistinct({ id: videoSeats.roomId })
      .from(videoSeats)
      .where(lte(videoSeats.heldUntil, clock.now()));
    for (const room of rooms) {
      await changeSeats(dependencies, room.id, vacateLapsedSeats);
    }
  }

  return {
    async sweepVideoRooms() {
      await endExpiredRooms();
      await clearLapsedSeats();
    },
  };
}

import { can } from '@chicory/domain/permissions';
import { and, countDistinct, gt, sql } from 'drizzle-orm';
import { preparedInScope } from '../access/scope.js';
import {
  isUsable,
  roomsWithVisit,
  visibleRooms,
  waitingCount,
} from './conditions.js';
import { videoRooms } from './tables.js';

const selectCount = preparedInScope('count_waiting_clients', (db, actor) => {
  const now = sql.placeholder('now');
  return roomsWithVisit(db, {
    count: countDistinct(videoRooms.clientId),
  }).where(and(visibleRooms(actor), isUsable(now), gt(waitingCount(now), 0)));
});

/** A client with the link open twice counts once. */
export async function countWaitingClients(db, actor) {
  if (!can(actor, 'holdVideo')) {
    return 0;
  }
  const [{ count }] = await selectCount(db, actor, { now: actor.now });
  return count;
}

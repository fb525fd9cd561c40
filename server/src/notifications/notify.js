import { randomUUID } from 'node:crypto';
import { queueJob } from '../jobs/queue.js';

/**
 * Tells the members concerned of `event`, once `tx` commits. `memberId` is the
 * visit's practitioner or the room's host, who is not told of their own doing.
 */
export async function notifyMembers(
  tx,
  actor,
  { event, clientId, refId, memberId },
) {
  if (actor.id !== null && actor.id === memberId) {
    return;
  }
  await queueJob(tx, 'notifyMembers', {
    notification: {
      id: randomUUID(),
      event,
      refId,
      practiceId: actor.practiceId,
    },
    clientId,
    memberId,
    actorId: actor.id,
  });
}

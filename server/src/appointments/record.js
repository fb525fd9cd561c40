import { audit } from '../access/audit.js';
import { addActivity } from '../activity/operations.js';
import { announce } from '../database/database.js';
import { notifyMembers } from '../notifications/notify.js';

const EVENT_OF_DEED = {
  create: 'booking_new',
  reschedule: 'booking_rescheduled',
  cancel: 'booking_cancelled',
};

/** Audits what was done to a visit, and tells those who should know. */
export async function recordDeed(tx, actor, deed, visit, before = visit) {
  const { id, clientId, memberId } = visit;
  await audit(tx, actor, `appointment.${deed}`, id);
  announce(tx, actor, {
    kind: 'appointment',
    id,
    clientId,
    memberIds: [memberId, before.memberId],
  });

  const event = EVENT_OF_DEED[deed];
  const about = { refId: id, clientId, memberId };
  if (event) {
    await addActivity(tx, actor, {
      ...about,
      type: event,
      refType: 'appointment',
    });
    await notifyMembers(tx, actor, { ...about, event });
  }
  if (before.memberId !== memberId) {
    await notifyMembers(tx, actor, {
      ...about,
      memberId: before.memberId,
      event: EVENT_OF_DEED.cancel,
    });
  }
}

import { whyNotMove } from '@chicory/domain/appointmentStatus';
import { can } from '@chicory/domain/permissions';
import { and, eq } from 'drizzle-orm';
import { refused } from '../http/errors.js';
import { openNoteTask } from '../notes/tasks.js';
import { listClashes, refuseClashes } from './clashes.js';
import { lockVisit } from './lock.js';
import { lockParts } from './parts.js';
import { getAppointment, isOpenVisit, restOfSeries } from './queries.js';
import { recordDeed } from './record.js';
import { appointments } from './tables.js';

const DEED_OF_STATUS = {
  booked: 'undoNoShow',
  confirmed: 'confirm',
  completed: 'complete',
  cancelled: 'cancel',
  noshow: 'noShow',
};

export async function moveStatus(tx, actor, id, change) {
  const { status } = change;
  const visit = await lockVisit(tx, actor, id, change.version);
  const objection = whyNotMove(visit, status, actor.now);
  if (objection) {
    throw refused('status_move', objection);
  }

  if (status === 'booked') {
    await retakeSlot(tx, actor, visit, change.acceptClashes);
  }
  if (status === 'cancelled') {
    await cancel(tx, actor, visit, change);
  } else {
    await tx
      .update(appointments)
      .set({ status })
      .where(eq(appointments.id, id));
  }
  if (status === 'completed') {
    await openNoteTask(tx, actor, visit);
  }

  await recordDeed(tx, actor, DEED_OF_STATUS[status], visit);
  return getAppointment(tx, actor, id);
}

/** Its holiday and hours were settled at booking, but its slot may have gone since. */
async function retakeSlot(tx, actor, visit, acceptClashes) {
  const parts = await lockParts(tx, actor, visit);
  const clashes = await listClashes(tx, actor, parts, [visit]);
  const overlaps = clashes.filter(({ kind }) => kind === 'overlap');
  refuseClashes(actor, overlaps, acceptClashes);
}

function cancel(
  tx,
  actor,
  visit,
  { cancelReason, andFollowing, source = 'app' },
) {
  // A later visit of the series may have been handed to a colleague.
  const mayCancel = can(actor, 'scheduleOthers')
    ? undefined
    : eq(appointments.memberId, actor.id);
  return tx
    .update(appointments)
    .set({ status: 'cancelled', cancelReason, changeSource: source })
    .where(
      andFollowing
        ? and(restOfSeries(visit), isOpenVisit, mayCancel)
        : eq(appointments.id, visit.id),
    );
}

import { whyNotMove } from '@chicory/domain/appointmentStatus';
import { can } from '@chicory/domain/permissions';
import { and, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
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
  const changes = status === 'cancelled' ? cancellationOf(change) : { status };
  await tx.update(appointments).set(changes).where(eq(appointments.id, id));
  await recordDeed(tx, actor, DEED_OF_STATUS[status], visit);

  if (status === 'completed') {
    await openNoteTask(tx, actor, visit);
  }
  if (status === 'cancelled' && change.andFollowing) {
    await cancelFollowing(tx, actor, visit, changes);
  }
  return getAppointment(tx, actor, id);
}

/** Its holiday and hours were settled at booking, but its slot may have gone since. */
async function retakeSlot(tx, actor, visit, acceptClashes) {
  const parts = await lockParts(tx, actor, visit);
  const clashes = await listClashes(tx, actor, parts, [visit]);
  const overlaps = clashes.filter(({ kind }) => kind === 'overlap');
  refuseClashes(actor, overlaps, acceptClashes);
}

function cancellationOf({ cancelReason, source = 'app' }) {
  return { status: 'cancelled', cancelReason, changeSource: source };
}

async function cancelFollowing(tx, actor, visit, cancellation) {
  // A later visit of the series may have been handed to a colleague.
  const mayCancel = can(actor, 'scheduleOthers')
    ? undefined
    : eq(appointments.memberId, actor.id);
  const following = await tx
    .update(appointments)
    .set(cancellation)
    .where(and(restOfSeries(visit), isOpenVisit, mayCancel))
    .returning();

  for (const later of following) {
    // The first visit's practitioner has been told, and once is enough.
    if (later.memberId === visit.memberId) {
      await audit(tx, actor, 'appointment.cancel', later.id);
    } else {
      await recordDeed(tx, actor, 'cancel', later);
    }
  }
}

import { isOpen } from '@chicory/domain/appointmentStatus';
import { endOf, minutesFor } from '@chicory/domain/visitTimes';
import { eq } from 'drizzle-orm';
import { refused } from '../http/errors.js';
import { listClashes, refuseClashes } from './clashes.js';
import { lockVisit } from './lock.js';
import { lockParts, refuseRetiredParts } from './parts.js';
import { getAppointment } from './queries.js';
import { recordDeed } from './record.js';
import { appointments } from './tables.js';

/** Edits or reschedules a visit. It keeps its id and its status. */
export async function changeAppointment(tx, actor, id, input) {
  const { version, acceptClashes, source = 'app', ...changes } = input;
  const before = await lockVisit(tx, actor, id, version);
  if (!isOpen(before)) {
    throw refused(
      'visit_closed',
      'Only a booked or confirmed visit can be changed.',
    );
  }

  const visit = {
    ...before,
    ...changes,
    start: new Date(changes.start ?? before.start),
  };
  const chosenFields = ['memberId', 'serviceId', 'locationId'].filter(
    field => visit[field] !== before[field],
  );
  const isMoved =
    chosenFields.length > 0 || visit.start.getTime() !== before.start.getTime();

  if (isMoved) {
    const parts = await lockParts(tx, actor, visit);
    refuseRetiredParts(parts, ['memberId', ...chosenFields]);
    visit.end = endOf(visit.start, minutesFor(parts.service, before));
    visit.changeSource = source;
    const clashes = await listClashes(tx, actor, parts, [visit]);
    refuseClashes(actor, clashes, acceptClashes);
  }

  await tx.update(appointments).set(visit).where(eq(appointments.id, id));
  await recordDeed(tx, actor, isMoved ? 'reschedule' : 'update', visit, before);
  return getAppointment(tx, actor, id);
}

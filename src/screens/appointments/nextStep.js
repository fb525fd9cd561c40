import { canMove, hasStarted, isOpen } from '@chicory/domain/appointmentStatus';
import { canSchedule } from '@chicory/domain/bookingRights';
import { can, canUseScribe } from '@chicory/domain/permissions';

const isAhead = (visit, now) => isOpen(visit) && new Date(visit.end) > now;

function careStep(visit, { member, now, time }) {
  if (visit.status === 'completed') {
    return 'note';
  }
  if (!isAhead(visit, now) || time.dateOf(visit.start) > time.dateOf(now)) {
    return undefined;
  }
  if (visit.isVirtual) {
    return 'video';
  }
  if (hasStarted(visit, now)) {
    return canUseScribe(member) ? 'scribe' : undefined;
  }
  return visit.status === 'confirmed' ? 'note' : undefined;
}

function deskStep(visit, { member, now }) {
  if (visit.status === 'completed') {
    return 'invoice';
  }
  return canSchedule(member, visit.memberId)
    ? ['completed', 'confirmed', 'booked'].find(status =>
        canMove(visit, status, now),
      )
    : undefined;
}

/**
 * What this member most likely does next with a visit: 'video', 'scribe',
 * 'note', 'invoice', a status to move it to, or nothing.
 */
export function nextStepOf(visit, { member, now, time }) {
  const givesTheCare = visit.memberId === member.id && can(member, 'chart');
  return (
    (givesTheCare && careStep(visit, { member, now, time })) ||
    deskStep(visit, { member, now })
  );
}

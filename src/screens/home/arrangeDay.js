import { hasStarted, isOpen } from '@chicory/domain/appointmentStatus';

const hasEnded = (visit, now) => new Date(visit.end) <= now;

/** The visit under way or next, or else one left open. The member's own come first. */
function visitInHand(visits, member, now) {
  const open = visits.filter(isOpen);
  const ahead = open.filter(visit => !hasEnded(visit, now));
  const isOwn = visit => visit.memberId === member.id;
  return ahead.find(isOwn) ?? open.find(isOwn) ?? ahead[0] ?? open[0];
}

function titleOf(visit, now) {
  if (hasEnded(visit, now)) {
    return 'Still open';
  }
  return hasStarted(visit, now) ? 'Now' : 'Up next';
}

function group(title, visits, showNextStep) {
  const rows = visits.map(visit => ({ id: visit.id, visit, showNextStep }));
  return rows.length > 0 ? [{ id: title, title }, ...rows] : [];
}

/** Home's rows, each a `title` or a `visit`, with the visit in hand on top. */
export default function arrangeDay(visits, member, now) {
  const inHand = visitInHand(visits, member, now);
  if (!inHand) {
    return group('Today’s visits', visits);
  }
  const others = visits.filter(visit => visit !== inHand);
  const earlier = others.filter(visit => hasEnded(visit, now));
  const later = others.filter(visit => !hasEnded(visit, now));
  return [
    ...group(titleOf(inHand, now), [inHand], true),
    ...group('Rest of today', later),
    ...group('Earlier today', earlier),
  ];
}

import { canOverride } from '@chicory/domain/bookingRights';
import { findClashes } from '@chicory/domain/clashes';
import { refused } from '../http/errors.js';
import { loadSchedule } from './schedule.js';

/** `visits` are one practitioner's, in order, and `lockParts` gave `parts`. */
export async function listClashes(tx, actor, parts, visits) {
  const { memberId, start } = visits[0];
  const { end } = visits.at(-1);
  const { isVirtual } = parts.location;
  const schedule = await loadSchedule(tx, actor, { memberId, start, end });
  return visits.flatMap(visit =>
    findClashes(actor.time, schedule, { ...visit, isVirtual }),
  );
}

export function refuseClashes(actor, reasons, acceptClashes) {
  const standing = reasons.find(
    reason => !acceptClashes || !canOverride(actor, reason),
  );
  if (standing) {
    throw refused('booking_clash', standing.message, { reasons });
  }
}

import { and, eq } from 'drizzle-orm';
import { notFound, requireVersion } from '../http/errors.js';
import { requireOwnCalendar } from './parts.js';
import { visibleVisits } from './queries.js';
import { appointments } from './tables.js';

/** Takes a visit that the actor may change. The platform names no version. */
export async function lockVisit(tx, actor, id, version) {
  const [visit] = await tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.id, id), visibleVisits(actor)))
    .for('no key update');
  if (!visit) {
    throw notFound('visit');
  }
  requireOwnCalendar(actor, visit.memberId);
  requireVersion(visit, version ?? visit.version);
  return visit;
}

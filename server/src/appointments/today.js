import { can } from '@chicory/domain/permissions';
import { listAppointments } from './lists.js';

const MOST_VISITS = 1000;

/** A practitioner's own day, or the whole practice's for those who schedule it. */
export async function listVisitsOn(db, actor, date) {
  const { items } = await listAppointments(db, actor, {
    from: date,
    to: date,
    memberId: can(actor, 'scheduleOthers') ? undefined : actor.id,
    limit: MOST_VISITS,
  });
  return items;
}

import { eq } from 'drizzle-orm';
import { loadPlatformActor } from '../access/actors.js';
import { locations } from '../catalog/tables.js';
import { requireClient } from '../clients/queries.js';
import { practices } from '../practices/tables.js';
import { openTask } from '../tasks/automatic.js';
import { writeVisitEmail } from './email.js';
import {
  getAppointment,
  isOpenVisit,
  restOfSeries,
  selectVisits,
} from './queries.js';
import { appointments } from './tables.js';

/** Read when the job runs, so a delayed email tells of the visit as it now is. */
async function gatherFacts(db, actor, { appointmentId, andFollowing }) {
  const visit = await getAppointment(db, actor, appointmentId);
  const visits = await selectVisits(
    db,
    actor,
    andFollowing ? restOfSeries(visit) : eq(appointments.id, visit.id),
    visit.status === 'cancelled'
      ? eq(appointments.status, 'cancelled')
      : isOpenVisit,
  ).orderBy(appointments.start);
  const client = await requireClient(db, actor, visit.clientId);
  const [practice] = await db
    .select()
    .from(practices)
    .where(eq(practices.id, actor.practiceId));
  const places = await db
    .select()
    .from(locations)
    .where(eq(locations.practiceId, actor.practiceId));
  return { visits, client, practice, places };
}

export default ({ database, clock, mailer }) => ({
  async emailVisit(payload, { job }) {
    const actor = await loadPlatformActor(
      database.db,
      payload.practiceId,
      clock.now(),
    );
    const facts = await gatherFacts(database.db, actor, payload);
    if (facts.visits.length === 0) {
      return;
    }

    try {
      await mailer.send(writeVisitEmail(actor, facts));
    } catch (error) {
      const isRefusedForGood = error.responseCode >= 500;
      if (!isRefusedForGood && job.attempts < job.max_attempts) {
        throw error;
      }
      await database.transaction(tx =>
        openTask(tx, actor, {
          memberId: payload.senderId,
          title: 'Visit email not delivered',
          linkType: 'client',
          linkId: facts.client.id,
          clientId: facts.client.id,
          auto: false,
        }),
      );
    }
  },
});

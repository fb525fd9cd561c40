import { isOpen } from '@chicory/domain/appointmentStatus';
import { audit } from '../access/audit.js';
import { requireClient } from '../clients/queries.js';
import { refused } from '../http/errors.js';
import { queueJob } from '../jobs/queue.js';
import { lockVisit } from './lock.js';

export async function queueVisitEmail(tx, actor, id, { andFollowing }) {
  const visit = await lockVisit(tx, actor, id);
  if (!isOpen(visit) && visit.status !== 'cancelled') {
    throw refused(
      'visit_closed',
      'This visit is over, so there is nothing to send.',
    );
  }
  // Cancelling their only visit can take the client out of a practitioner's sight.
  const client = await requireClient(
    tx,
    { ...actor, seesAllClients: true },
    visit.clientId,
  );
  if (!client.email) {
    throw refused('no_email', 'This client has no email address.');
  }

  await audit(tx, actor, 'appointment.notify', id);
  await queueJob(
    tx,
    'emailVisit',
    {
      practiceId: actor.practiceId,
      senderId: actor.id,
      appointmentId: id,
      andFollowing,
    },
    { key: `emailVisit:${id}` },
  );
}

import { randomUUID } from 'node:crypto';
import { canEmail } from '@chicory/domain/invoices';
import { claimId } from '../database/claimId.js';
import { refused } from '../http/errors.js';
import { queueJob } from '../jobs/queue.js';
import { closeTask } from '../tasks/automatic.js';
import { lockInvoice } from './queries.js';
import { recordChange } from './record.js';
import { requireAsSeen, saveAsSent } from './status.js';
import { invoiceEmails } from './tables.js';

const REFUSALS = {
  invoice: 'A void invoice cannot be sent.',
  reminder: 'A reminder is only for an issued invoice that is still unpaid.',
  receipt: 'Nothing has been paid on this invoice, so it has no receipt.',
};

/** Emailing the invoice itself also issues it. */
export async function queueEmail(tx, actor, invoiceId, kind, request) {
  const invoice = await lockInvoice(tx, actor, invoiceId);
  const email = { id: request?.id ?? randomUUID(), invoiceId, kind };
  if (!(await claimId(tx, actor, 'invoiceEmail', email))) {
    return invoice;
  }
  requireAsSeen(invoice, request);
  if (!canEmail(invoice, kind)) {
    throw refused('nothing_to_send', REFUSALS[kind]);
  }
  if (!invoice.clientEmail) {
    throw refused('no_email', 'This client has no email address.');
  }

  if (kind === 'invoice') {
    await saveAsSent(tx, actor, invoice);
  }
  await tx
    .insert(invoiceEmails)
    .values({ ...email, queuedBy: actor.id, queuedAt: actor.now });
  await queueJob(tx, 'emailInvoice', {
    practiceId: actor.practiceId,
    invoiceId,
    emailId: email.id,
  });
  await closeTask(tx, actor, invoiceId);
  return recordChange(tx, actor, `invoice.email.${kind}`, invoice);
}

import { canEmail } from '@chicory/domain/invoices';
import { eq } from 'drizzle-orm';
import { loadPlatformActor } from '../access/actors.js';
import { openTask } from '../tasks/automatic.js';
import { gatherPaperwork } from './paperwork.js';
import { announceInvoice } from './record.js';
import { invoiceEmails } from './tables.js';
import { writeEmail } from './writeEmail.js';

/** Gives the email's final state, or throws to be tried again later. */
async function deliver(mailer, paperwork, kind, job) {
  // While it waited, the invoice may have been paid or voided, or the address removed.
  if (!canEmail(paperwork.invoice, kind)) {
    return 'withdrawn';
  }
  if (!paperwork.client.email) {
    return 'failed';
  }
  try {
    await mailer.send(await writeEmail(paperwork, kind));
    return 'sent';
  } catch (error) {
    const isRefusedForGood = error.responseCode >= 500;
    if (isRefusedForGood || job.attempts >= job.max_attempts) {
      return 'failed';
    }
    throw error;
  }
}

async function saveOutcome(tx, actor, invoice, { id, queuedBy, state }) {
  await tx.update(invoiceEmails).set({ state }).where(eq(invoiceEmails.id, id));
  announceInvoice(tx, actor, invoice);
  if (state === 'failed') {
    await openTask(tx, actor, {
      memberId: queuedBy,
      title: 'Billing email not delivered',
      linkType: 'invoice',
      linkId: invoice.id,
      clientId: invoice.clientId,
    });
  }
}

export default ({ database, clock, mailer }) => ({
  async emailInvoice({ practiceId, invoiceId, emailId }, { job }) {
    const actor = await loadPlatformActor(database.db, practiceId, clock.now());
    const paperwork = await database.transaction(tx =>
      gatherPaperwork(tx, actor, invoiceId),
    );
    const { invoice } = paperwork;
    const email = invoice.emails.find(({ id }) => id === emailId);
    if (email.state !== 'queued') {
      return;
    }

    const state = await deliver(mailer, paperwork, email.kind, job);
    await database.transaction(tx =>
      saveOutcome(tx, actor, invoice, { ...email, state }),
    );
  },
});

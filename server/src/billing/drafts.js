import { can } from '@chicory/domain/permissions';
import { and, eq, sql } from 'drizzle-orm';
import { getAppointment } from '../appointments/queries.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import {
  forbidden,
  invalid,
  notFound,
  refused,
  requireVersion,
} from '../http/errors.js';
import { members } from '../members/tables.js';
import { priceLines } from './lines.js';
import { getInvoice, lockInvoice } from './queries.js';
import { recordChange, updateInvoice } from './record.js';
import { invoiceCounters, invoices, isLiveInvoice } from './tables.js';

export async function createInvoice(tx, actor, input) {
  if (!(await claimId(tx, actor, 'invoice', input))) {
    return getInvoice(tx, actor, input.id);
  }
  await requireClient(tx, actor, input.clientId);
  await checkPractitioner(tx, actor, input.memberId);
  const priced = await priceLines(tx, actor, input.lines);

  // From here the practice's creates take turns, so two cannot bill one visit.
  const number = await takeNumber(tx, actor);
  if (input.appointmentId) {
    await checkVisit(tx, actor, input);
  }
  await tx.insert(invoices).values({
    memberId: can(actor, 'chart') ? actor.id : null,
    serviceDate: actor.time.dateOf(actor.now),
    ...input,
    ...priced,
    number,
    practiceId: actor.practiceId,
  });
  return recordChange(tx, actor, 'invoice.create', input);
}

export async function editDraft(tx, actor, id, { version, ...changes }) {
  const invoice = await lockInvoice(tx, actor, id);
  requireVersion(invoice, version);
  if (invoice.status !== 'draft') {
    throw refused(
      'invoice_locked',
      'Only a draft can be edited. Void this invoice and make a new one.',
    );
  }
  if (changes.memberId !== invoice.memberId) {
    await checkPractitioner(tx, actor, changes.memberId);
  }

  const priced = await priceLines(tx, actor, changes.lines ?? invoice.lines);
  await updateInvoice(tx, invoice, { ...changes, ...priced });
  return recordChange(tx, actor, 'invoice.update', invoice);
}

async function takeNumber(tx, { practiceId }) {
  const [{ lastNumber }] = await tx
    .insert(invoiceCounters)
    .values({ practiceId, lastNumber: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.practiceId,
      set: { lastNumber: sql`${invoiceCounters.lastNumber} + 1` },
    })
    .returning();
  return lastNumber;
}

async function checkVisit(tx, actor, { appointmentId, clientId }) {
  const visit = await getAppointment(tx, actor, appointmentId);
  if (visit.clientId !== clientId) {
    throw invalid({ appointmentId: 'That visit belongs to another client' });
  }
  const [billed] = await tx
    .select({ invoiceId: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.appointmentId, appointmentId), isLiveInvoice));
  if (billed) {
    throw refused('visit_billed', 'This visit already has an invoice.', billed);
  }
}

/** A receipt carries this person's registration number. */
async function checkPractitioner(tx, actor, memberId) {
  if (!memberId) {
    return;
  }
  const [member] = await tx
    .select()
    .from(members)
    .where(
      and(eq(members.id, memberId), eq(members.practiceId, actor.practiceId)),
    );
  if (!member) {
    throw notFound('practitioner');
  }
  if (!can(member, 'chart')) {
    throw invalid({ memberId: 'Choose a practitioner' });
  }
  if (memberId !== actor.id && !can(actor, 'scheduleOthers')) {
    throw forbidden('You can bill only in your own name.');
  }
}

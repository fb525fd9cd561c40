import { hasPayments, issuedStatusOf } from '@chicory/domain/invoices';
import { refused, requireVersion } from '../http/errors.js';
import { closeTask } from '../tasks/automatic.js';
import { lockInvoice } from './queries.js';
import { recordChange, updateInvoice } from './record.js';

/** The columns of an issued invoice. Issuing it again keeps its first date. */
export function asIssued(actor, { total, paid, issuedOn }) {
  return {
    status: issuedStatusOf({ total, paid }),
    issuedOn: issuedOn ?? actor.time.dateOf(actor.now),
  };
}

export function requireLive(invoice) {
  if (invoice.status === 'void') {
    throw refused('invoice_void', 'This invoice is void.');
  }
}

export function requireAsSeen(invoice, step) {
  requireVersion(invoice, step?.version ?? invoice.version);
}

export function saveAsSent(tx, actor, invoice) {
  return updateInvoice(tx, invoice, {
    ...asIssued(actor, invoice),
    sentAt: invoice.sentAt ?? actor.now,
  });
}

export async function markSent(tx, actor, id, step) {
  const invoice = await lockInvoice(tx, actor, id);
  requireLive(invoice);
  if (invoice.sentAt) {
    return invoice;
  }
  requireAsSeen(invoice, step);
  await saveAsSent(tx, actor, invoice);
  return recordChange(tx, actor, 'invoice.markSent', invoice);
}

export async function voidInvoice(tx, actor, id, step) {
  const invoice = await lockInvoice(tx, actor, id);
  if (invoice.status === 'void') {
    return invoice;
  }
  requireAsSeen(invoice, step);
  if (hasPayments(invoice)) {
    throw refused(
      'invoice_has_payments',
      'Reverse its payments before voiding this invoice.',
    );
  }
  await updateInvoice(tx, invoice, { status: 'void' });
  await closeTask(tx, actor, id);
  return recordChange(tx, actor, 'invoice.void', invoice);
}

import { subtract, sum } from '@chicory/domain/invoiceTotals';
import { paymentProblems } from '@chicory/domain/schemas/billing';
import { eq } from 'drizzle-orm';
import { addActivity } from '../activity/operations.js';
import { claimId } from '../database/claimId.js';
import { invalid, notFound } from '../http/errors.js';
import { lockInvoice } from './queries.js';
import { recordChange, updateInvoice } from './record.js';
import { asIssued, requireLive } from './status.js';
import { payments } from './tables.js';

export async function recordPayment(tx, actor, invoiceId, input) {
  const invoice = await lockInvoice(tx, actor, invoiceId);
  const payment = { ...input, invoiceId };
  if (!(await claimId(tx, actor, 'payment', payment))) {
    return invoice;
  }
  requireLive(invoice);
  const problems = paymentProblems(payment, {
    balance: invoice.balance,
    currency: actor.currency,
    today: actor.time.dateOf(actor.now),
  });
  if (Object.keys(problems).length > 0) {
    throw invalid(problems);
  }

  await tx.insert(payments).values({ ...payment, recordedBy: actor.id });
  await savePaid(tx, actor, invoice, sum([invoice.paid, payment.amount]));
  await addPaymentActivity(tx, actor, 'payment_recorded', invoice);
  return recordChange(tx, actor, 'invoice.recordPayment', invoice);
}

export async function reversePayment(tx, actor, { id, paymentId }, { reason }) {
  const invoice = await lockInvoice(tx, actor, id);
  const payment = invoice.payments.find(each => each.id === paymentId);
  if (!payment) {
    throw notFound('payment');
  }
  if (payment.reversedAt) {
    return invoice;
  }

  await tx
    .update(payments)
    .set({
      reversedAt: actor.now,
      reversedBy: actor.id,
      reversalReason: reason,
    })
    .where(eq(payments.id, paymentId));
  await savePaid(tx, actor, invoice, subtract(invoice.paid, payment.amount));
  await addPaymentActivity(tx, actor, 'payment_reversed', invoice);
  return recordChange(tx, actor, 'invoice.reversePayment', invoice);
}

function savePaid(tx, actor, invoice, paid) {
  return updateInvoice(tx, invoice, {
    paid,
    ...asIssued(actor, { ...invoice, paid }),
  });
}

function addPaymentActivity(tx, actor, type, { id, clientId }) {
  return addActivity(tx, actor, {
    type,
    refType: 'invoice',
    refId: id,
    clientId,
  });
}

import Big from 'big.js';
import { z } from 'zod';
import { INVOICE_STATUSES, PAYMENT_METHODS } from '../invoices.js';
import { exceeds } from '../invoiceTotals.js';
import { formatMoney } from '../money.js';
import {
  blankable,
  id,
  pageQuery,
  plainDate,
  requiredText,
  text,
  version,
} from './common.js';
import { amount, decimalText } from './money.js';

export const MAX_LINES = 100;
const QUANTITY_RULE = 'Enter 0.01 to 999.99';

/** As typed: `2`, `1.75`, `1,75` or `.5`. */
const quantity = decimalText(QUANTITY_RULE)
  .refine(typed => !/[.,]\d{3}/.test(typed), 'Use at most two decimals')
  .regex(/^(?=.*[1-9])\d{0,3}([.,]\d{0,2})?$/, QUANTITY_RULE)
  .transform(typed => Big(typed.replace(',', '.')).toFixed());

export const invoiceLine = z.object({
  serviceId: id.nullable().default(null),
  desc: requiredText(200, 'Describe what this is for'),
  qty: quantity,
  unitPrice: amount,
  taxRateId: id.nullable().default(null),
});

export const invoiceFields = z.object({
  lines: z
    .array(invoiceLine)
    .min(1, 'Add at least one line')
    .max(MAX_LINES, `An invoice holds at most ${MAX_LINES} lines`),
  dueDate: plainDate,
  // The invoice of a visit takes these two from the visit.
  memberId: id.nullable().optional(),
  serviceDate: plainDate.optional(),
});

export const newInvoice = invoiceFields.extend({
  id,
  clientId: id,
  appointmentId: id.nullable().optional(),
});

export const invoiceChanges = invoiceFields.partial().extend({ version });

export const invoiceQuery = pageQuery.extend({
  status: z
    .enum(['all', 'unpaid', 'overdue', ...INVOICE_STATUSES])
    .default('all'),
  clientId: id.optional(),
  appointmentId: id.optional(),
});

/** With a version, the step is taken only on the invoice as it was seen. */
export const invoiceStep = z.object({ version: version.optional() });

/** With an id, a repeated request sends one email. */
export const newEmail = invoiceStep.extend({ id: id.optional() });

export const newPayment = z.object({
  id,
  method: z.enum(Object.keys(PAYMENT_METHODS), 'Choose how it was paid'),
  amount: amount.refine(value => value !== '0.00', 'Enter more than zero'),
  receivedOn: plainDate,
  reference: blankable(text(100)).optional(),
});

/** What is wrong with a well-formed payment, by field, given the invoice and the day. */
export function paymentProblems(payment, { balance, currency, today }) {
  const problems = {};
  if (exceeds(payment.amount, balance)) {
    problems.amount = `That is more than the balance of ${formatMoney(balance, currency)}`;
  }
  if (payment.receivedOn > today) {
    problems.receivedOn = 'A payment cannot be dated in the future';
  }
  return problems;
}

export const reversal = z.object({
  reason: requiredText(200, 'Say why it is being reversed'),
});

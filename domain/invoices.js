import { exceeds, subtract, totalsOf } from './invoiceTotals.js';
import { formatPercent } from './money.js';

export const INVOICE_STATUSES = ['draft', 'sent', 'partial', 'paid', 'void'];
export const EMAIL_KINDS = ['invoice', 'reminder', 'receipt'];
export const DAYS_TO_PAY = 30;

export const PAYMENT_METHODS = {
  cash: 'Cash',
  etransfer: 'e-Transfer',
  cheque: 'Cheque',
  terminal: 'Card terminal',
};

/** The status of an invoice that has been issued and is not void. */
export function issuedStatusOf({ total, paid }) {
  if (!exceeds(total, paid)) {
    return 'paid';
  }
  return hasPayments({ paid }) ? 'partial' : 'sent';
}

export function balanceOf({ status, total, paid }) {
  return status === 'void' ? '0.00' : subtract(total, paid);
}

/** Reversed payments do not count. */
export function hasPayments({ paid }) {
  return exceeds(paid, '0');
}

export function isUnpaid({ status }) {
  return status === 'sent' || status === 'partial';
}

export function isPastDue(invoice, today) {
  return isUnpaid(invoice) && invoice.dueDate < today;
}

export function canTakePayment(invoice) {
  return exceeds(balanceOf(invoice), '0');
}

export function canVoid(invoice) {
  return invoice.status !== 'void' && !hasPayments(invoice);
}

export function canEmail(invoice, kind) {
  return {
    invoice: invoice.status !== 'void',
    reminder: isUnpaid(invoice),
    receipt: hasPayments(invoice),
  }[kind];
}

/** `document` is 'invoice' or 'receipt'. */
export function titleOf({ number }, document = 'invoice') {
  return `${document === 'receipt' ? 'Receipt' : 'Invoice'} ${number}`;
}

/** As in 'HST 13%'. */
export function labelOfTax({ name, percent }) {
  return `${name} ${formatPercent(percent)}`;
}

/**
 * The `[label, amount]` rows between an invoice's subtotal and its total. Lines
 * that the web platform wrote may not name their tax, which then has one row.
 */
export function taxRowsOf(invoice) {
  const { taxes, tax } = totalsOf(invoice.lines);
  return tax === invoice.tax
    ? taxes.map(each => [labelOfTax(each), each.amount])
    : [['Tax', invoice.tax]];
}

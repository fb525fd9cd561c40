import { hasPayments, taxRowsOf } from '@chicory/domain/invoices';

/** The `[label, amount]` rows that lead from an invoice's lines to its balance. */
export function summaryRowsOf(invoice) {
  return [
    ['Subtotal', invoice.subtotal],
    ...taxRowsOf(invoice),
    ['Total', invoice.total],
    ...(hasPayments(invoice) ? [['Paid', invoice.paid]] : []),
  ];
}

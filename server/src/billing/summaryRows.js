import { hasPayments, labelOfTax } from '@chicory/domain/invoices';
import { totalsOf } from '@chicory/domain/invoiceTotals';

/** The `[label, amount]` rows that lead from an invoice's lines to its balance. */
export function summaryRowsOf(invoice) {
  const { taxes } = totalsOf(invoice.lines);
  return [
    ['Subtotal', invoice.subtotal],
    ...taxes.map(tax => [labelOfTax(tax), tax.amount]),
    ['Total', invoice.total],
    ...(hasPayments(invoice) ? [['Paid', invoice.paid]] : []),
  ];
}

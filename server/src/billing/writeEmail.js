import { formatDate } from '@chicory/domain/dates';
import { canTakePayment, titleOf } from '@chicory/domain/invoices';
import { PDF_MIME } from '@chicory/domain/media';
import { formatMoney } from '@chicory/domain/money';
import { drawInvoice } from './pdf/drawInvoice.js';
import { summaryRowsOf } from './summaryRows.js';

const WORDING = {
  invoice: {
    document: 'invoice',
    subject: ({ number }) => `Invoice ${number}`,
    opening: 'Your invoice is attached.',
  },
  reminder: {
    document: 'invoice',
    subject: ({ number }) => `Reminder: invoice ${number}`,
    opening:
      'This is a reminder that the attached invoice has a balance. If you have just paid it, thank you.',
  },
  receipt: {
    document: 'receipt',
    subject: ({ number }) => `Receipt ${number}`,
    opening: 'Thank you for your payment. Your receipt is attached.',
  },
};

/** A family can share an inbox, so only the attachment names the services. */
export async function writeEmail(paperwork, kind) {
  const { invoice, client, practice } = paperwork;
  const { document, subject, opening } = WORDING[kind];
  const figures = [...summaryRowsOf(invoice), ['Balance', invoice.balance]].map(
    ([label, amount]) => `${label}: ${formatMoney(amount, practice.currency)}`,
  );
  const paragraphs = [
    `Hello ${client.firstName},`,
    opening,
    figures.join('\n'),
    canTakePayment(invoice) &&
      `Due date: ${formatDate(invoice.dueDate, 'MMMM D, YYYY')}`,
    practice.name,
  ];

  return {
    to: client.email,
    subject: `${subject(invoice)} from ${practice.name}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: [
      {
        filename: `${titleOf(invoice, document)}.pdf`,
        contentType: PDF_MIME,
        content: await drawInvoice(paperwork, document),
      },
    ],
  };
}

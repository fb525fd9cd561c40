import { formatDate } from '@chicory/domain/dates';
import {
  canTakePayment,
  labelOfTax,
  PAYMENT_METHODS,
  titleOf,
} from '@chicory/domain/invoices';
import { amountOf } from '@chicory/domain/invoiceTotals';
import { formatMoney } from '@chicory/domain/money';
import { summaryRowsOf } from '../summaryRows.js';
import { createPages } from './createPages.js';

const LETTER_PAPER_CURRENCIES = ['CAD', 'USD'];
const SECTION_GAP = 16;
const SUMMARY_ROW_HEIGHT = 20;

const STATUS_NOTES = {
  draft: ['Draft, not yet issued', 'warning'],
  sent: [],
  partial: ['Partly paid', 'strong'],
  paid: ['Paid in full', 'strong'],
  void: ['Void, nothing is owed', 'warning'],
};

const LINE_COLUMNS = [
  { label: 'Service', from: 0, to: 0.42 },
  { label: 'Date', from: 0.42, to: 0.58 },
  { label: 'Qty', from: 0.58, to: 0.67, align: 'right' },
  { label: 'Price', from: 0.67, to: 0.83, align: 'right' },
  { label: 'Amount', from: 0.83, to: 1, align: 'right' },
];

const PAYMENT_COLUMNS = [
  { label: 'Payment', from: 0, to: 0.42 },
  { label: 'Received', from: 0.42, to: 0.75 },
  { label: 'Amount', from: 0.75, to: 1, align: 'right' },
];

const onOneLine = address => address?.replace(/,?\s*\n\s*/g, ', ');

/** Each row holds the paragraphs of each column. */
function drawTable(pages, columns, rows) {
  pages.skip(SECTION_GAP);
  pages.table(
    columns.map(column => ({ ...column, texts: [[column.label, 'label']] })),
    rows.map(row =>
      columns.map((column, index) => ({ ...column, texts: row[index] })),
    ),
  );
}

function drawLetterhead(pages, { invoice, practice, address }, title) {
  const clinic = [[practice.name, 'clinic'], [onOneLine(address)]];
  const heading = [[title, 'title'], STATUS_NOTES[invoice.status]];
  pages.row(
    [
      { from: 0, to: 0.67, texts: clinic },
      { from: 0.67, to: 1, align: 'right', texts: heading },
    ],
    { isRuled: true, padding: SECTION_GAP },
  );
}

// A visit can be missed after it is billed, and an insurer must not read that it was held.
const VISITS_NOT_HELD = {
  noshow: 'Missed visit',
  cancelled: 'Cancelled visit',
};

function drawParties(pages, { invoice, client, practitioner }) {
  const { registrationNumber, title } = practitioner ?? {};
  const billedTo = [
    ['Client', 'label'],
    [invoice.clientName, 'strong'],
    [onOneLine(client.address)],
  ];
  const providedBy = [
    [practitioner && 'Practitioner', 'label'],
    [invoice.memberName, 'strong'],
    [title],
    [registrationNumber && `Registration no. ${registrationNumber}`],
  ];
  const dates = [
    ['Dates', 'label'],
    [
      `${VISITS_NOT_HELD[invoice.visitStatus] ?? 'Service'} ${formatDate(invoice.serviceDate)}`,
    ],
    [invoice.issuedOn && `Issued ${formatDate(invoice.issuedOn)}`],
    [canTakePayment(invoice) && `Due ${formatDate(invoice.dueDate)}`, 'strong'],
  ];
  pages.skip(SECTION_GAP);
  pages.row([
    { from: 0, to: 0.42, texts: billedTo },
    { from: 0.42, to: 0.75, texts: providedBy },
    { from: 0.75, to: 1, align: 'right', texts: dates },
  ]);
}

function drawLines(pages, invoice, money) {
  const taxNote = ({ taxName: name, taxPercent: percent }) =>
    name && labelOfTax({ name, percent });
  const rows = invoice.lines.map(line => [
    [
      [line.desc, 'strong'],
      [taxNote(line), 'note'],
    ],
    [[formatDate(invoice.serviceDate)]],
    [[line.qty]],
    [[money(line.unitPrice)]],
    [[money(amountOf(line))]],
  ]);
  drawTable(pages, LINE_COLUMNS, rows);
}

function drawSummary(pages, { invoice, practice }, money) {
  const cells = (label, amount, style) => [
    { from: 0.55, to: 0.78, texts: [[label, style]] },
    { from: 0.78, to: 1, align: 'right', texts: [[money(amount), style]] },
  ];
  const rows = summaryRowsOf(invoice);

  pages.skip(SECTION_GAP / 2);
  pages.makeRoom((rows.length + 2) * SUMMARY_ROW_HEIGHT);
  for (const [label, amount] of rows) {
    pages.row(cells(label, amount, label === 'Total' ? 'strong' : 'body'), {
      padding: 3,
    });
  }
  pages.skip(SECTION_GAP / 4);
  pages.row(
    cells(`Balance (${practice.currency})`, invoice.balance, 'balance'),
    { isTinted: true },
  );
}

/** A reversed payment was never made, so an insurer is not shown it. */
function drawPayments(pages, invoice, money) {
  const rows = invoice.payments
    .filter(payment => !payment.reversedAt)
    .map(({ method, reference, receivedOn, amount }) => [
      [
        [PAYMENT_METHODS[method], 'strong'],
        [reference && `Reference ${reference}`, 'note'],
      ],
      [[formatDate(receivedOn)]],
      [[money(amount)]],
    ]);
  if (rows.length > 0) {
    drawTable(pages, PAYMENT_COLUMNS, rows);
  }
}

/** The bytes of a PDF. `document` is 'invoice' or 'receipt'. */
export function drawInvoice(paperwork, document) {
  const { invoice, practice } = paperwork;
  const money = amount => formatMoney(amount, practice.currency);
  const title = titleOf(invoice, document);
  const paperSize = LETTER_PAPER_CURRENCIES.includes(practice.currency)
    ? 'LETTER'
    : 'A4';

  const pages = createPages({ title, paperSize });
  drawLetterhead(pages, paperwork, title);
  drawParties(pages, paperwork);
  drawLines(pages, invoice, money);
  drawSummary(pages, paperwork, money);
  drawPayments(pages, invoice, money);
  return pages.finish();
}

import {
  EMAIL_KINDS,
  INVOICE_STATUSES,
  PAYMENT_METHODS,
} from '@chicory/domain/invoices';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from '../appointments/tables.js';
import { clientId } from '../clients/tables.js';
import { instant, primaryId, version } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const invoiceStatus = pgEnum('invoice_status', INVOICE_STATUSES);
export const paymentMethod = pgEnum(
  'payment_method',
  Object.keys(PAYMENT_METHODS),
);
export const invoiceEmailKind = pgEnum('invoice_email_kind', EMAIL_KINDS);
export const invoiceEmailState = pgEnum('invoice_email_state', [
  'queued',
  'sent',
  'failed',
  'withdrawn',
]);

const money = () => numeric({ precision: 12, scale: 2 }).notNull();
const memberId = () => uuid().references(() => members.id);
const position = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** Unlike a sequence, a row gives its number back when a create rolls back. */
export const invoiceCounters = pgTable('invoice_counters', {
  practiceId: practiceId().primaryKey(),
  lastNumber: integer().notNull(),
});

export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    practiceId: practiceId(),
    number: integer().notNull(),
    clientId: clientId(),
    appointmentId: uuid().references(() => appointments.id),
    /** Who gave the care and when, for an invoice that has no visit to say so. */
    memberId: memberId(),
    serviceDate: date().notNull(),
    lines: jsonb().notNull(),
    subtotal: money(),
    tax: money(),
    total: money(),
    paid: money().default('0'),
    status: invoiceStatus().notNull().default('draft'),
    dueDate: date().notNull(),
    issuedOn: date(),
    sentAt: instant(),
    version: version(),
  },
  table => [
    uniqueIndex('invoices_by_number').on(table.practiceId, table.number),
    index('invoices_by_status').on(
      table.practiceId,
      table.status,
      table.number,
    ),
    // Holds all that a list filters by, so a page is chosen from the index alone.
    index('invoices_by_client').on(
      table.clientId,
      table.number,
      table.status,
      table.issuedOn,
    ),
    index('invoices_by_line').using('gin', table.lines.op('jsonb_path_ops')),
    index('unpaid_invoices')
      .on(table.practiceId, table.number, table.issuedOn, table.clientId)
      .where(sql`${table.status} in ('sent', 'partial')`),
    uniqueIndex('one_live_invoice_a_visit')
      .on(table.appointmentId)
      .where(sql`${table.status} <> 'void'`),
    check(
      'invoices_paid_up_to_total',
      sql`${table.paid} between 0 and ${table.total}`,
    ),
  ],
);

// Written out, since PostgreSQL cannot match a parameter to a partial index.
export const isUnpaidInvoice = sql`${invoices.status} in ('sent', 'partial')`;
export const isLiveInvoice = sql`${invoices.status} <> 'void'`;

const invoiceId = () =>
  uuid()
    .notNull()
    .references(() => invoices.id);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    invoiceId: invoiceId(),
    position: position(),
    method: paymentMethod().notNull(),
    amount: money(),
    receivedOn: date().notNull(),
    reference: text(),
    recordedBy: memberId().notNull(),
    reversedAt: instant(),
    reversedBy: memberId(),
    reversalReason: text(),
  },
  table => [
    index('payments_by_invoice').on(table.invoiceId, table.position),
    check('payments_above_zero', sql`${table.amount} > 0`),
  ],
);

export const invoiceEmails = pgTable(
  'invoice_emails',
  {
    id: primaryId(),
    invoiceId: invoiceId(),
    position: position(),
    kind: invoiceEmailKind().notNull(),
    state: invoiceEmailState().notNull().default('queued'),
    queuedBy: memberId().notNull(),
    queuedAt: instant().notNull(),
  },
  table => [
    index('invoice_emails_by_invoice').on(table.invoiceId, table.position),
  ],
);

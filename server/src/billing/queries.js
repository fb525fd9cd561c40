import { balanceOf } from '@chicory/domain/invoices';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { appointments } from '../appointments/tables.js';
import { users } from '../auth/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { prepared } from '../database/prepared.js';
import { notFound } from '../http/errors.js';
import { members } from '../members/tables.js';
import { invoiceEmails, invoices, payments } from './tables.js';

const NUMBER_DIGITS = 4;

export function visibleInvoices(actor) {
  return and(
    eq(invoices.practiceId, actor.practiceId),
    seesClient(actor, invoices.clientId),
  );
}

/** A stored row, with its number and balance as people see them. */
export function toInvoice(row) {
  return {
    ...row,
    number: String(row.number).padStart(NUMBER_DIGITS, '0'),
    balance: balanceOf(row),
  };
}

// A visit that is billed ahead can still move, so its facts are read from it.
const practitionerId = sql`coalesce(${appointments.memberId}, ${invoices.memberId})`;

const selectInvoice = preparedInScope('select_invoice', (db, actor) =>
  db
    .select({
      ...getTableColumns(invoices),
      clientName,
      clientEmail: clients.email,
      memberId: members.id,
      memberName: users.name,
      visitStart: appointments.start,
      visitStatus: appointments.status,
      locationId: appointments.locationId,
    })
    .from(invoices)
    .innerJoin(clients, eq(clients.id, invoices.clientId))
    .leftJoin(appointments, eq(appointments.id, invoices.appointmentId))
    .leftJoin(members, eq(members.id, practitionerId))
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(invoices.id, sql.placeholder('id')), visibleInvoices(actor))),
);

const rowsOfInvoice = table => db =>
  db
    .select()
    .from(table)
    .where(eq(table.invoiceId, sql.placeholder('id')))
    .orderBy(table.position);

const selectPayments = prepared('select_payments', rowsOfInvoice(payments));
const selectEmails = prepared(
  'select_invoice_emails',
  rowsOfInvoice(invoiceEmails),
);

export async function getInvoice(db, actor, id) {
  const [row] = await selectInvoice(db, actor, { id });
  if (!row) {
    throw notFound('invoice');
  }
  return {
    ...toInvoice(row),
    serviceDate: row.visitStart
      ? actor.time.dateOf(row.visitStart)
      : row.serviceDate,
    payments: await selectPayments(db, { id }),
    emails: await selectEmails(db, { id }),
  };
}

/** Every change to an invoice or its payments starts here, so they take turns. */
export async function lockInvoice(tx, actor, id) {
  await tx
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.id, id), visibleInvoices(actor)))
    .for('no key update');
  return getInvoice(tx, actor, id);
}

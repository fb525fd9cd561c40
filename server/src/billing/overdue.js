import { addDays } from '@chicory/domain/dates';
import { DAYS_TO_PAY } from '@chicory/domain/invoices';
import { and, count, lt, sql } from 'drizzle-orm';
import { preparedInScope } from '../access/scope.js';
import { visibleInvoices } from './queries.js';
import { invoices, isUnpaidInvoice } from './tables.js';

/**
 * Unpaid more than 30 days after issue, whatever its due date. A query that
 * uses this is run with `cutoff: cutoffFor(actor)`.
 */
export const isOverdueInvoice = and(
  isUnpaidInvoice,
  lt(invoices.issuedOn, sql.placeholder('cutoff')),
);

export const cutoffFor = actor =>
  addDays(actor.time.dateOf(actor.now), -DAYS_TO_PAY);

const selectCount = preparedInScope('count_overdue_invoices', (db, actor) =>
  db
    .select({ overdue: count() })
    .from(invoices)
    .where(and(visibleInvoices(actor), isOverdueInvoice)),
);

export async function countOverdueInvoices(db, actor) {
  const [{ overdue }] = await selectCount(db, actor, {
    cutoff: cutoffFor(actor),
  });
  return overdue;
}

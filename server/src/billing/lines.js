import { exceeds, totalsOf, withTaxRate } from '@chicory/domain/invoiceTotals';
import { and, eq, inArray } from 'drizzle-orm';
import { services, taxRates } from '../catalog/tables.js';
import { invalid, notFound } from '../http/errors.js';

const LARGEST_TOTAL = '9999999.99';

/** No foreign key guards a line, so the lock keeps these from being deleted meanwhile. */
async function requireAll(tx, actor, { table, noun, ids }) {
  const wanted = [...new Set(ids.filter(Boolean))];
  const rows = await tx
    .select()
    .from(table)
    .where(
      and(eq(table.practiceId, actor.practiceId), inArray(table.id, wanted)),
    )
    .for('key share');
  if (rows.length < wanted.length) {
    throw notFound(noun);
  }
  return rows;
}

/** The columns that follow from an invoice's lines, at today's tax rates. */
export async function priceLines(tx, actor, typedLines) {
  await requireAll(tx, actor, {
    table: services,
    noun: 'service',
    ids: typedLines.map(line => line.serviceId),
  });
  const rates = await requireAll(tx, actor, {
    table: taxRates,
    noun: 'tax rate',
    ids: typedLines.map(line => line.taxRateId),
  });

  const lines = typedLines.map(line =>
    withTaxRate(
      line,
      rates.find(rate => rate.id === line.taxRateId),
    ),
  );
  const { subtotal, tax, total } = totalsOf(lines);
  if (exceeds(total, LARGEST_TOTAL)) {
    throw invalid({ lines: 'An invoice must total less than 10,000,000' });
  }
  return { lines, subtotal, tax, total };
}

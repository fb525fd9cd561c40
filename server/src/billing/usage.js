import { and, arrayContains, eq } from 'drizzle-orm';
import { invoices } from './tables.js';

/** `reference` is `{serviceId}` or `{taxRateId}`, which no foreign key guards in a line. */
export async function isOnAnInvoice(db, actor, reference) {
  const found = await db
    .select({ id: invoices.id })
    .from(invoices)
    .where(
      and(
        eq(invoices.practiceId, actor.practiceId),
        arrayContains(invoices.lines, [reference]),
      ),
    )
    .limit(1);
  return found.length > 0;
}

import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { locations } from '../catalog/tables.js';
import { requireClient } from '../clients/queries.js';
import { members } from '../members/tables.js';
import { practices } from '../practices/tables.js';
import { lockInvoice } from './queries.js';

/** Where the visit was. Without one, or by video, another address of the practice. */
async function findAddress(tx, { practiceId, locationId }) {
  const [location] = await tx
    .select()
    .from(locations)
    .where(
      and(eq(locations.practiceId, practiceId), isNotNull(locations.address)),
    )
    .orderBy(
      sql`${locations.id} is distinct from ${locationId}`,
      desc(locations.active),
      locations.name,
    )
    .limit(1);
  return location?.address;
}

/** All that a PDF or an email shows. The lock makes its payments and balance agree. */
export async function gatherPaperwork(tx, actor, id) {
  const invoice = await lockInvoice(tx, actor, id);
  const client = await requireClient(tx, actor, invoice.clientId);
  const [practice] = await tx
    .select()
    .from(practices)
    .where(eq(practices.id, actor.practiceId));
  const [practitioner] = await tx
    .select()
    .from(members)
    .where(eq(members.id, invoice.memberId));
  const address = await findAddress(tx, invoice);
  return { invoice, client, practice, practitioner, address };
}

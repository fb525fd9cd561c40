import { can } from '@chicory/domain/permissions';
import { and, count, eq, sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { notes } from './tables.js';

// The status is spelled out so that a prepared query can use the partial index.
export const isDraftBy = authorId =>
  and(eq(notes.authorId, authorId), sql`${notes.status} <> 'signed'`);

const countDrafts = prepared('count_unsigned_notes', db =>
  db
    .select({ total: count() })
    .from(notes)
    .where(isDraftBy(sql.placeholder('authorId'))),
);

export async function countUnsignedNotes(db, actor) {
  if (!can(actor, 'chart')) {
    return 0;
  }
  const [{ total }] = await countDrafts(db, { authorId: actor.id });
  return total;
}

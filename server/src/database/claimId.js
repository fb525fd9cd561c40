import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { idTaken } from '../http/errors.js';
import { prepared } from './prepared.js';
import { claimedIds } from './tables.js';

const insertClaim = prepared('insert_claim', db =>
  db
    .insert(claimedIds)
    .values({ id: sql.placeholder('id'), digest: sql.placeholder('digest') })
    .onConflictDoNothing(),
);

/**
 * Makes a create safe to send twice. True the first time; false when this actor
 * already created this `kind` of record from the same input. Any other use of
 * the id is refused. A simultaneous repeat waits here for the first to finish.
 */
export async function claimId(tx, actor, kind, input) {
  const digest = createHash('sha256')
    .update(JSON.stringify([actor.practiceId, actor.id, kind, input]))
    .digest('base64');
  const { rowCount } = await insertClaim(tx, { id: input.id, digest });
  if (rowCount === 1) {
    return true;
  }
  const [claim] = await tx
    .select()
    .from(claimedIds)
    .where(eq(claimedIds.id, input.id));
  if (claim.digest !== digest) {
    throw idTaken();
  }
  return false;
}

import { eq, getTableColumns, or } from 'drizzle-orm';
import { signIns } from '../auth/tables.js';
import { pushTokens } from './tables.js';

/** A phone that signed out offline left its token behind, so it is taken over. */
export async function registerPushToken(tx, signInId, token) {
  await tx
    .delete(pushTokens)
    .where(or(eq(pushTokens.token, token), eq(pushTokens.signInId, signInId)));
  await tx.insert(pushTokens).values({ signInId, token }).onConflictDoNothing();
}

export function listPushTokens(db, userId) {
  return db
    .select(getTableColumns(pushTokens))
    .from(pushTokens)
    .innerJoin(signIns, eq(signIns.id, pushTokens.signInId))
    .where(eq(signIns.userId, userId));
}

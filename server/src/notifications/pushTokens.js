import { eq, getTableColumns, or, sql } from 'drizzle-orm';
import { signIns } from '../auth/tables.js';
import { prepared } from '../database/prepared.js';
import { pushTokens } from './tables.js';

/** A phone that signed out offline left its token behind, so it is taken over. */
export async function registerPushToken(tx, signInId, token) {
  await tx
    .delete(pushTokens)
    .where(or(eq(pushTokens.token, token), eq(pushTokens.signInId, signInId)));
  await tx.insert(pushTokens).values({ signInId, token }).onConflictDoNothing();
}

const selectTokens = prepared('select_push_tokens', db =>
  db
    .select(getTableColumns(pushTokens))
    .from(pushTokens)
    .innerJoin(signIns, eq(signIns.id, pushTokens.signInId))
    .where(eq(signIns.userId, sql.placeholder('userId'))),
);

export const listPushTokens = (db, userId) => selectTokens(db, { userId });

import { DAY_MS } from '@chicory/domain/dates';
import { eq, inArray } from 'drizzle-orm';
import { unauthorized } from '../http/errors.js';
import { refreshTokens, signIns } from './tables.js';
import { digestOf, newSecret } from './tokens.js';

const IDLE_LIMIT_MS = 30 * DAY_MS;

const idleDeadline = now => new Date(now.getTime() + IDLE_LIMIT_MS);

async function withRefreshToken(tx, signIn, parentDigest) {
  const refreshToken = newSecret();
  await tx.insert(refreshTokens).values({
    digest: digestOf(refreshToken),
    signInId: signIn.id,
    parentDigest,
  });
  return { id: signIn.id, userId: signIn.userId, refreshToken };
}

export async function startSignIn(tx, userId, now) {
  const [signIn] = await tx
    .insert(signIns)
    .values({ userId, expiresAt: idleDeadline(now) })
    .returning();
  return withRefreshToken(tx, signIn, null);
}

/**
 * Exchanges a refresh token for its successor, or gives null. A token stays good
 * until a successor is used, so a lost reply costs nothing.
 */
export async function renewSignIn(tx, refreshToken, now) {
  const digest = digestOf(refreshToken);
  const [found] = await tx
    .select({ signIn: signIns, parentDigest: refreshTokens.parentDigest })
    .from(refreshTokens)
    .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
    .where(eq(refreshTokens.digest, digest))
    .for('update', { of: signIns });
  if (!found) {
    return null;
  }
  const { signIn, parentDigest } = found;
  const isCurrent = [digest, parentDigest].includes(signIn.lastUsedDigest);
  if (!isCurrent || signIn.expiresAt <= now) {
    return null;
  }
  await tx
    .update(signIns)
    .set({ lastUsedDigest: digest, expiresAt: idleDeadline(now) })
    .where(eq(signIns.id, signIn.id));
  return withRefreshToken(tx, signIn, digest);
}

/** Ends the sign-in that gave out this token, and returns it if there was one. */
export async function endSignIn(db, refreshToken) {
  const issuer = db
    .select({ id: refreshTokens.signInId })
    .from(refreshTokens)
    .where(eq(refreshTokens.digest, digestOf(refreshToken)));
  const [ended] = await db
    .delete(signIns)
    .where(inArray(signIns.id, issuer))
    .returning();
  return ended;
}

export async function requireSignIn(db, signInId) {
  if ((await db.$count(signIns, eq(signIns.id, signInId))) === 0) {
    throw unauthorized();
  }
}

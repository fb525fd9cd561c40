import { MINUTE_MS } from '@chicory/domain/dates';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { digestOf, newSecret } from '../auth/tokens.js';
import { findUser } from '../auth/users.js';
import { unauthorized } from '../http/errors.js';
import { signOnAttempts } from './tables.js';

const ATTEMPT_LIFE_MS = 10 * MINUTE_MS;

export async function startAttempt(db, phoneChallenge, now) {
  await db.delete(signOnAttempts).where(lte(signOnAttempts.expiresAt, now));
  const [state, verifier] = [newSecret(), newSecret()];
  await db.insert(signOnAttempts).values({
    state,
    providerVerifier: verifier,
    phoneChallenge,
    expiresAt: new Date(now.getTime() + ATTEMPT_LIFE_MS),
  });
  return { state, verifier };
}

/** What the phone is sent back with: a one-time `code`, or an `error`. */
export async function hearProvider(db, identityProvider, callbackUrl, now) {
  const state = callbackUrl.searchParams.get('state');
  const thisAttempt = eq(signOnAttempts.state, state);
  const [attempt] = await db
    .select()
    .from(signOnAttempts)
    .where(
      and(
        thisAttempt,
        isNull(signOnAttempts.userId),
        gt(signOnAttempts.expiresAt, now),
      ),
    );
  if (!attempt || callbackUrl.searchParams.has('error')) {
    return { error: 'failed' };
  }

  const person = await identityProvider.identify(callbackUrl, {
    state,
    verifier: attempt.providerVerifier,
  });
  if (!person.isVerified) {
    return { error: 'unverified' };
  }
  const user = await findUser(db, person.email.trim().toLowerCase());
  if (!user) {
    return { error: 'noAccount' };
  }

  const code = newSecret();
  await db
    .update(signOnAttempts)
    .set({ userId: user.id, codeDigest: digestOf(code) })
    .where(thisAttempt);
  return { code };
}

/** Gives the user's id. A code works once, and only for the phone that began. */
export async function redeemCode(db, { code, verifier }, now) {
  const [attempt] = await db
    .delete(signOnAttempts)
    .where(eq(signOnAttempts.codeDigest, digestOf(code)))
    .returning();
  if (
    !attempt ||
    attempt.expiresAt <= now ||
    attempt.phoneChallenge !== digestOf(verifier)
  ) {
    throw unauthorized('Single sign-on did not finish. Try again.');
  }
  return attempt.userId;
}

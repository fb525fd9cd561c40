import { MINUTE_MS } from '@chicory/domain/dates';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, lte, sql } from 'drizzle-orm';
import { tooMany, unauthorized } from '../http/errors.js';
import { loginAttempts } from './tables.js';
import { digestOf, newSecret } from './tokens.js';
import { findUser } from './users.js';

const MAX_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MINUTES = 15;

// Checked when the email is unknown, so that the answer takes just as long.
const decoyHash = await hash(newSecret());

/** Counted before the check, so that simultaneous guesses all count. */
async function countAttempt(db, emailDigest, now) {
  await db
    .delete(loginAttempts)
    .where(
      and(
        eq(loginAttempts.emailDigest, emailDigest),
        lte(loginAttempts.expiresAt, now),
      ),
    );
  const expiresAt = new Date(
    now.getTime() + ATTEMPT_WINDOW_MINUTES * MINUTE_MS,
  );
  const [attempts] = await db
    .insert(loginAttempts)
    .values({ emailDigest, count: 1, expiresAt })
    .onConflictDoUpdate({
      target: loginAttempts.emailDigest,
      set: { count: sql`${loginAttempts.count} + 1` },
    })
    .returning();
  return attempts.count;
}

export async function checkPassword(db, { email, password }, now) {
  const emailDigest = digestOf(email);
  if ((await countAttempt(db, emailDigest, now)) > MAX_ATTEMPTS) {
    throw tooMany(
      `Too many attempts. Try again in ${ATTEMPT_WINDOW_MINUTES} minutes.`,
    );
  }
  const user = await findUser(db, email);
  const isRight = await verify(user?.passwordHash ?? decoyHash, password);
  if (!user || !isRight) {
    throw unauthorized('The email or password is not right.');
  }
  await db
    .delete(loginAttempts)
    .where(eq(loginAttempts.emailDigest, emailDigest));
  return user;
}

import { hash } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { members } from '../members/tables.js';
import { practices } from '../practices/tables.js';
import { offsetsIn } from '../practices/zones.js';
import { users } from './tables.js';

export async function findUser(db, email) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** An account that exists keeps its name and password. */
export async function findOrCreateUser(tx, { email, name, password }) {
  const passwordHash = await hash(password);
  await tx
    .insert(users)
    .values({ email, name, passwordHash })
    .onConflictDoNothing();
  return findUser(tx, email);
}

export async function getProfile(db, userId) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  const rows = await db
    .select({ member: members, practice: practices })
    .from(members)
    .innerJoin(practices, eq(practices.id, members.practiceId))
    .where(and(eq(members.userId, userId), members.active))
    .orderBy(practices.name);
  const memberships = rows.map(({ member, practice }) => ({
    member,
    practice: { ...practice, offsets: offsetsIn(practice.timezone) },
  }));
  return { user, memberships };
}

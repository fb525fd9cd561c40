import { and, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { findOrCreateUser } from '../auth/users.js';
import { announce } from '../database/database.js';
import { notFound, refused } from '../http/errors.js';
import { members } from '../members/tables.js';
import { addStarterTemplates } from '../notes/templates.js';
import { practices } from './tables.js';

export async function createPractice(tx, input) {
  const [practice] = await tx.insert(practices).values(input).returning();
  await addStarterTemplates(tx, practice.id);
  return practice;
}

export async function addMember(
  tx,
  actor,
  { email, name, password, ...grants },
) {
  const user = await findOrCreateUser(tx, { email, name, password });
  const [member] = await tx
    .insert(members)
    .values({ ...grants, practiceId: actor.practiceId, userId: user.id })
    .onConflictDoNothing()
    .returning();
  if (!member) {
    throw refused('already_a_member', 'This person is already on the team.');
  }
  await audit(tx, actor, 'member.add', member.id);
  announce(tx, actor, { kind: 'member', id: member.id });
  return member;
}

export async function switchScribe(tx, actor, memberId, { scribeEnabled }) {
  const [member] = await tx
    .update(members)
    .set({ scribeEnabled })
    .where(
      and(eq(members.id, memberId), eq(members.practiceId, actor.practiceId)),
    )
    .returning();
  if (!member) {
    throw notFound('member');
  }
  await audit(tx, actor, 'member.switchScribe', member.id);
  announce(tx, actor, { kind: 'member', id: member.id });
  return member;
}

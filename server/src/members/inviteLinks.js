import { canAdmit } from '@chicory/domain/team';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { users } from '../auth/tables.js';
import { digestOf, newSecret } from '../auth/tokens.js';
import { findOrCreateUser, findUser } from '../auth/users.js';
import { announce } from '../database/database.js';
import { practices } from '../practices/tables.js';
import { invites, members } from './tables.js';

async function findInvite(db, condition) {
  const [invite] = await db
    .select({
      ...getTableColumns(invites),
      practiceName: practices.name,
      inviterName: users.name,
      inviter: { role: members.role, active: members.active },
    })
    .from(invites)
    .innerJoin(practices, eq(practices.id, invites.practiceId))
    .innerJoin(members, eq(members.id, invites.invitedBy))
    .innerJoin(users, eq(users.id, members.userId))
    .where(condition);
  return invite;
}

/** Gives an invitation a new `key`. Only its digest is stored, so only the email holds the link. */
export async function issueLink(db, id) {
  const key = newSecret();
  await db
    .update(invites)
    .set({ keyDigest: digestOf(key) })
    .where(eq(invites.id, id));
  const invite = await findInvite(db, eq(invites.id, id));
  return invite && { ...invite, key };
}

/** The invitation that a link opens, with the `user` who already has its email, if any. */
export async function openLink(db, key, now) {
  const invite = await findInvite(
    db,
    and(eq(invites.keyDigest, digestOf(key)), gt(invites.expiresAt, now)),
  );
  // Or an admin could leave themselves a way back in.
  if (!invite?.inviter.active || !canAdmit(invite.inviter, invite.role)) {
    return null;
  }
  return { ...invite, user: await findUser(db, invite.email) };
}

/** Uses up the link. False if it was used or withdrawn since it was opened. */
export async function acceptInvite(tx, invite, account, now) {
  const { practiceId, email, role } = invite;
  const { rowCount } = await tx
    .delete(invites)
    .where(eq(invites.keyDigest, invite.keyDigest));
  if (rowCount === 0) {
    return false;
  }

  const user =
    invite.user ?? (await findOrCreateUser(tx, { ...account, email }));
  // The web platform may have added them meanwhile, and that membership stands.
  const [member] = await tx
    .insert(members)
    .values({ practiceId, userId: user.id, role })
    .onConflictDoNothing()
    .returning();
  if (member) {
    const actor = { id: member.id, practiceId, now };
    await audit(tx, actor, 'invite.accept', invite.id);
    announce(tx, actor, { kind: 'member', id: member.id });
  }
  return true;
}

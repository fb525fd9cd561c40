import { DAY_MS } from '@chicory/domain/dates';
import { canAdmit, INVITE_LIFE_DAYS } from '@chicory/domain/team';
import { and, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { claimId } from '../database/claimId.js';
import { announce } from '../database/database.js';
import { afterCursor, toPage } from '../database/paging.js';
import { forbidden, invalid, notFound } from '../http/errors.js';
import { queueJob } from '../jobs/queue.js';
import { findMemberByEmail } from './queries.js';
import { invites } from './tables.js';

function withStatus(invite, now) {
  return {
    ...invite,
    status: invite.expiresAt <= now ? 'expired' : invite.delivery,
  };
}

/** An invitation about to be mailed. Any earlier link to it stops working. */
function unsent(actor) {
  return {
    invitedBy: actor.id,
    delivery: 'sending',
    keyDigest: null,
    expiresAt: new Date(actor.now.getTime() + INVITE_LIFE_DAYS * DAY_MS),
  };
}

export async function listInvites(db, actor, { cursor, limit }) {
  const rows = await db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.practiceId, actor.practiceId),
        afterCursor(cursor, [invites.email]),
      ),
    )
    .orderBy(invites.email)
    .limit(limit + 1);
  return toPage(
    rows.map(invite => withStatus(invite, actor.now)),
    limit,
    invite => [invite.email],
  );
}

export async function createInvite(tx, actor, input) {
  checkRole(actor, input.role);
  if (!(await claimId(tx, actor, 'invite', input))) {
    return withStatus(await lockInvite(tx, actor, input.id), actor.now);
  }
  await checkNotOnTeam(tx, actor, input.email);

  const [invite] = await tx
    .insert(invites)
    .values({ ...input, ...unsent(actor), practiceId: actor.practiceId })
    .onConflictDoNothing()
    .returning();
  if (!invite) {
    throw invalid({
      email: 'This person is already invited. Resend it from the team list',
    });
  }
  return send(tx, actor, 'invite.create', invite);
}

export async function resendInvite(tx, actor, id) {
  await lockInvite(tx, actor, id);
  const [invite] = await tx
    .update(invites)
    .set(unsent(actor))
    .where(eq(invites.id, id))
    .returning();
  return send(tx, actor, 'invite.resend', invite);
}

export async function withdrawInvite(tx, actor, id) {
  await lockInvite(tx, actor, id);
  await tx.delete(invites).where(eq(invites.id, id));
  await audit(tx, actor, 'invite.withdraw', id);
  announceInvite(tx, actor, id);
}

export function announceInvite(tx, actor, id) {
  announce(tx, actor, { kind: 'member', id, permission: 'managePractice' });
}

async function send(tx, actor, action, invite) {
  await queueJob(
    tx,
    'sendInvite',
    { inviteId: invite.id },
    { key: `invite:${invite.id}` },
  );
  await audit(tx, actor, action, invite.id);
  announceInvite(tx, actor, invite.id);
  return withStatus(invite, actor.now);
}

async function lockInvite(tx, actor, id) {
  const [invite] = await tx
    .select()
    .from(invites)
    .where(and(eq(invites.id, id), eq(invites.practiceId, actor.practiceId)))
    .for('update');
  if (!invite) {
    throw notFound('invitation');
  }
  checkRole(actor, invite.role);
  return invite;
}

function checkRole(actor, role) {
  if (!canAdmit(actor, role)) {
    throw forbidden('Only an owner can invite an admin.');
  }
}

async function checkNotOnTeam(tx, actor, email) {
  const member = await findMemberByEmail(tx, actor, email);
  if (member) {
    throw invalid({
      email: member.active
        ? 'This person is already on the team'
        : 'This person was deactivated. Reactivate them from the team list',
    });
  }
}

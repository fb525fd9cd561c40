import { can } from '@chicory/domain/permissions';
import { canAdmit, canManage } from '@chicory/domain/team';
import { and, eq, ne } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { announce } from '../database/database.js';
import { forbidden, refused, requireVersion } from '../http/errors.js';
import { practices } from '../practices/tables.js';
import { lockMember } from './queries.js';
import { members } from './tables.js';

export async function updateMember(tx, actor, id, { version, ...wanted }) {
  await lockTeam(tx, actor);
  const member = await lockMember(tx, actor, id);
  const changes = Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => value !== member[field]),
  );
  checkAllowed(actor, member, changes);
  requireVersion(member, version);
  if (Object.keys(changes).length === 0) {
    return member;
  }
  if (member.role === 'owner' && (changes.role || changes.active === false)) {
    await checkAnotherOwner(tx, member);
  }

  const [updated] = await tx
    .update(members)
    .set(changes)
    .where(eq(members.id, id))
    .returning();
  for (const action of actionsIn(changes)) {
    await audit(tx, actor, action, id);
  }
  announce(tx, actor, { kind: 'member', id });
  return { ...member, ...updated };
}

/** One change to a team at a time, or two owners could each remove the other. */
function lockTeam(tx, actor) {
  return tx
    .select()
    .from(practices)
    .where(eq(practices.id, actor.practiceId))
    .for('no key update');
}

function checkAllowed(actor, member, changes) {
  if (changes.role && !can(actor, 'changeRoles')) {
    throw forbidden('Only an owner can change roles.');
  }
  const changesAccess = 'active' in changes || 'seesAllClients' in changes;
  if ((changesAccess || member.id !== actor.id) && !canManage(actor, member)) {
    throw forbidden();
  }
  if (changes.active && !canAdmit(actor, member.role)) {
    throw forbidden('Only an owner can reactivate an admin.');
  }
}

async function checkAnotherOwner(tx, { id, practiceId }) {
  const others = await tx.$count(
    members,
    and(
      eq(members.practiceId, practiceId),
      eq(members.role, 'owner'),
      members.active,
      ne(members.id, id),
    ),
  );
  if (others === 0) {
    throw refused(
      'last_owner',
      'A practice needs an owner. Make someone else an owner first.',
    );
  }
}

function actionsIn({ role, active, seesAllClients, ...profile }) {
  return [
    role && 'member.changeRole',
    active === true && 'member.reactivate',
    active === false && 'member.deactivate',
    seesAllClients === true && 'member.grantAllClients',
    seesAllClients === false && 'member.revokeAllClients',
    Object.keys(profile).length > 0 && 'member.updateProfile',
  ].filter(Boolean);
}

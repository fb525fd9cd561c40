import { ROLES, rolesWith } from '@chicory/domain/permissions';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { isOwnClient } from '../access/scope.js';
import { prepared } from '../database/prepared.js';
import { members } from '../members/tables.js';

function activeMembers(db, condition) {
  return db
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        eq(members.practiceId, sql.placeholder('practiceId')),
        members.active,
        sql`${members.role} = any(${sql.placeholder('roles')})`,
        condition,
      ),
    );
}

const isNamed = sql`${members.id} = any(${sql.placeholder('memberIds')})`;

const selectEveryone = prepared('audience_everyone', activeMembers);
const selectNamed = prepared('audience_named', db =>
  activeMembers(db, isNamed),
);
const selectByClient = prepared('audience_by_client', db =>
  activeMembers(
    db,
    or(
      isNamed,
      members.seesAllClients,
      inArray(members.role, rolesWith('seeAllClients')),
      isOwnClient(members.id, sql.placeholder('clientId')),
    ),
  ),
);

function queryFor({ clientId, memberIds }) {
  if (clientId) {
    return selectByClient;
  }
  return memberIds ? selectNamed : selectEveryone;
}

/**
 * The ids of the members who may hear of a change: those who see `clientId` and
 * those in `memberIds`, or the whole practice when it names neither. A
 * `permission` narrows them. Read for each change, as access is for each call.
 */
export async function listAudience(db, change) {
  const { practiceId, clientId, memberIds = [], permission } = change;
  const roles = permission ? rolesWith(permission) : ROLES;
  const rows = await queryFor(change)(db, {
    practiceId,
    clientId,
    memberIds,
    roles,
  });
  return rows.map(member => member.id);
}

import { can, ROLES } from './permissions.js';

export const ROLE_NAMES = {
  owner: 'Owner',
  admin: 'Admin',
  practitioner: 'Practitioner',
  frontdesk: 'Front desk',
};

export const INVITE_LIFE_DAYS = 7;

/** Nobody is invited as an owner: an owner promotes them once they have joined. */
export const INVITED_ROLES = ROLES.filter(role => role !== 'owner');

/** Whether `actor` may let someone in with that role, by invitation or reactivation. */
export function canAdmit(actor, role) {
  const isManager = can({ role }, 'managePractice');
  return can(actor, isManager ? 'changeRoles' : 'managePractice');
}

/** An admin manages everyone but the owners. */
export function canManage(actor, member) {
  return can(actor, member.role === 'owner' ? 'changeRoles' : 'managePractice');
}

export const ROLES = ['owner', 'admin', 'practitioner', 'frontdesk'];

const MANAGERS = ['owner', 'admin'];

const ROLES_WITH = {
  /** Have visits; read and write notes, intake answers and recordings. */
  chart: [...MANAGERS, 'practitioner'],
  holdVideo: [...MANAGERS, 'practitioner'],
  seeAllClients: [...MANAGERS, 'frontdesk'],
  /** Book and filter any practitioner's calendar. */
  scheduleOthers: [...MANAGERS, 'frontdesk'],
  bookOnHoliday: MANAGERS,
  assignClients: MANAGERS,
  managePractice: MANAGERS,
  changeRoles: ['owner'],
};

export const PERMISSIONS = Object.keys(ROLES_WITH);

export function rolesWith(permission) {
  return ROLES_WITH[permission];
}

export function can(member, permission) {
  return rolesWith(permission).includes(member.role);
}

/** By role, or by the wider grant that a practitioner can be given. */
export function seesAllClients(member) {
  return member.seesAllClients || can(member, 'seeAllClients');
}

export function canUseScribe(member) {
  return member.scribeEnabled && can(member, 'chart');
}

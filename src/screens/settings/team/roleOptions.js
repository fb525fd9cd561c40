import { ROLE_NAMES } from '@chicory/domain/team';

const HINTS = {
  owner: 'Everything, including changing roles',
  admin: 'All clients and notes, settings and the team',
  practitioner: 'Their own calendar, clients and notes',
  frontdesk: 'Calendar, clients, billing and messages, but no notes',
};

export default function roleOptions(roles) {
  return roles.map(role => ({
    value: role,
    label: ROLE_NAMES[role],
    hint: HINTS[role],
  }));
}

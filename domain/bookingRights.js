import { can } from './permissions.js';

/** Whether this person may book, move or close visits in that member's calendar. */
export function canSchedule(person, memberId) {
  return (
    person.id === memberId ||
    person.role === 'platform' ||
    can(person, 'scheduleOthers')
  );
}

/** Whether this member may book in spite of the clash. */
export function canOverride(member, { kind }) {
  if (kind === 'holiday') {
    return can(member, 'bookOnHoliday');
  }
  return kind !== 'clockChange';
}

export function takesVisits(member) {
  return member.active && can(member, 'chart');
}

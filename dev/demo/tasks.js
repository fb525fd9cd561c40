import { addDays } from '@chicory/domain/dates';
import { create } from '../testing/records.js';

// Whose task, what, days until it is due, and its client.
const TASKS = [
  ['physio', 'Send progress report to the insurer', -1, 'Alexandria-Josephine'],
  ['physio', 'Update home exercise sheet', 2, 'Łukasz'],
  ['counsellor', 'Call family doctor about referral', 1, 'Tariq'],
  ['owner', 'Order resistance bands', 3],
  ['admin', 'Renew clinic insurance', 10],
  ['frontdesk', 'Ask for new insurance card', 0, 'Walter'],
];

export default async function seedTasks({ members, clientNamed, today }) {
  for (const [member, title, daysAhead, firstName] of TASKS) {
    const link = firstName && {
      linkType: 'client',
      linkId: clientNamed(firstName).id,
    };
    await create(members[member], '/tasks', {
      title,
      dueAt: addDays(today, daysAhead),
      ...link,
    });
  }
}

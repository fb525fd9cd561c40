import { addDays } from '@chicory/domain/dates';
import { create } from '../testing/records.js';

export default async function seedTasks({ members, clients, today }) {
  function add(member, title, daysAhead, client) {
    const link = client && { linkType: 'client', linkId: client.id };
    return create(member, '/tasks', {
      title,
      dueAt: addDays(today, daysAhead),
      ...link,
    });
  }

  await add(
    members.physio,
    'Send progress report to the insurer',
    -1,
    clients[9],
  );
  await add(members.physio, 'Update home exercise sheet', 2, clients[3]);
  await add(
    members.counsellor,
    'Call family doctor about referral',
    1,
    clients[5],
  );
  await add(members.owner, 'Order resistance bands', 3);
  await add(members.admin, 'Renew clinic insurance', 10);
  await add(members.frontdesk, 'Ask for new insurance card', 0, clients[7]);
}

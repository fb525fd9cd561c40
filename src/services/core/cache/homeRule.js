import { can } from '@chicory/domain/permissions';
import { findVisits } from './visitRules';

export default {
  url: /^\/home$/,

  async answer(lookup) {
    const { shelf, member, time } = lookup;
    const home = await shelf.read('home');
    const today = time.dateOf(new Date());
    if (!home || home.date === today) {
      return home;
    }
    // Home was saved on an earlier day, but the calendar reaches today.
    const visits = await findVisits(lookup, {
      from: today,
      to: today,
      memberId: can(member, 'scheduleOthers') ? undefined : member.id,
    });
    return visits && { ...home, date: today, visits };
  },

  // Who was waiting for a call is soon untrue.
  remember: ({ shelf }, home) =>
    shelf.update('home', () => ({ ...home, waitingClients: 0 })),
};

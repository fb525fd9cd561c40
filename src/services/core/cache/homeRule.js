import { findVisits } from './visitRules';

export default {
  url: /^\/home$/,

  async answer(lookup) {
    const home = await lookup.shelf.read('home');
    const today = lookup.time.dateOf(new Date());
    if (!home || home.date === today) {
      return home;
    }
    // Home was saved on an earlier day, but the calendar reaches today.
    const visits = await findVisits(lookup, { from: today, to: today });
    return visits && { ...home, date: today, visits };
  },

  // Who was waiting for a call is soon untrue.
  remember: ({ shelf }, home) =>
    shelf.update('home', () => ({ ...home, waitingClients: 0 })),
};

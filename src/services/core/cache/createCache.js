import { createPracticeTime } from '@chicory/domain/practiceTime';
import fetchAllPages from '../fetchAllPages';
import clientRules from './clientRules';
import createShelves from './createShelves';
import homeRule from './homeRule';
import listRule from './listRule';
import visitRules from './visitRules';

// A rule covers the reads of one `url`. It can `answer` them from the shelf,
// `remember` a reply, and `forget` a record that the server no longer shows.
const RULES = [homeRule, listRule, ...clientRules, ...visitRules];

/** The encrypted copy of the day, the calendar and the clients. */
export default function createCache({ device, http, session, crashes }) {
  const shelves = createShelves(device);
  const report = error => crashes.report('cache_failed', error);

  function lookUp({ url, method = 'GET', params = {} }) {
    const { member, practice } = session.state.get();
    const rule = RULES.find(candidate => candidate.url.test(url));
    if (!member || !rule || method !== 'GET' || params.cursor) {
      return {};
    }
    const time = createPracticeTime(practice.offsets);
    return { rule, url, params, member, time, shelf: shelves.of(member) };
  }

  function followSession({ status, memberships }, previous) {
    if (status === 'signedOut') {
      shelves.wipe().catch(report);
    } else if (memberships !== previous.memberships) {
      shelves.keepOnly(memberships.map(({ member }) => member)).catch(report);
    }
  }

  return {
    shelfOf: shelves.of,

    /** What the server would say to a read, or undefined if that is unknown. */
    async answer(request, { isOffline = true } = {}) {
      const { rule, ...lookup } = lookUp(request);
      return rule?.answer({ ...lookup, isOffline });
    },

    /** Asks the server, and keeps what the cache should hold of its reply. */
    async fetch({ allPages, ...config }) {
      // Named now, or a switch between two pages would mix two practices.
      const practiceId = session.state.get().practice?.id;
      const request = { practiceId, ...config };
      const { rule, ...lookup } = lookUp(request);
      try {
        const data = allPages
          ? await fetchAllPages(http, request)
          : (await http(request)).data;
        rule?.remember?.(lookup, data).catch(report);
        return data;
      } catch (failure) {
        if (failure.kind === 'notFound') {
          rule?.forget?.(lookup).catch(report);
        }
        throw failure;
      }
    },

    start: () => session.state.subscribe(followSession),
  };
}

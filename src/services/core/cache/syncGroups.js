import { INITIALS, toIndexEntry } from '@chicory/domain/clientIndex';
import { datesIn } from '@chicory/domain/dates';
import { createPracticeTime } from '@chicory/domain/practiceTime';
import { syncedRange } from '@chicory/domain/syncedDays';
import fetchAllPages from '../fetchAllPages';
import { initialOfEntry } from './clientRules';
import { dateOfVisit } from './visitRules';

const ROWS_A_PAGE = 1000;

/** Fetches the days of visits, and the initials of clients, that have changed. */
export default async function syncGroups({ http, shelf, practice }) {
  const practiceId = practice.id;
  const time = createPracticeTime(practice.offsets);
  const dates = syncedRange(time.dateOf(new Date()));
  const { data: stamps } = await http.get('/sync/stamps', {
    practiceId,
    params: dates,
  });

  async function fetchAll(url, range, toItem) {
    const params = { ...range, limit: ROWS_A_PAGE };
    const list = await fetchAllPages(http, { url, practiceId, params }, toItem);
    return list.items;
  }

  await Promise.all([
    shelf.visits.sync({
      keys: datesIn(dates),
      stamps: stamps.days,
      keyOf: dateOfVisit(time),
      fetchRange: range => fetchAll('/appointments', range),
    }),
    shelf.clients.sync({
      keys: INITIALS,
      stamps: stamps.initials,
      keyOf: initialOfEntry,
      fetchRange: range => fetchAll('/sync/clients', range, toIndexEntry),
    }),
  ]);
}

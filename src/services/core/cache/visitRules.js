import { isOpen } from '@chicory/domain/appointmentStatus';
import { addDays, datesIn } from '@chicory/domain/dates';
import { idIn, recordUrl } from './records';

export const dateOfVisit = time => visit => time.dateOf(visit.start);

function toFilter({ from, to, memberId, locationId, open }, time) {
  const first = time.startOfDay(from);
  const afterLast = time.startOfDay(addDays(to, 1));
  return visit =>
    visit.start >= first &&
    visit.start < afterLast &&
    (!memberId || visit.memberId === memberId) &&
    (!locationId || visit.locationId === locationId) &&
    (!open || isOpen(visit));
}

async function readDays(shelf, dates) {
  const days = await Promise.all(dates.map(shelf.visits.read));
  return days.length > 0 && days.every(Boolean) ? days.flat() : undefined;
}

/** The visits of a range of dates, or undefined if it is not all cached. */
export async function findVisits({ shelf, time }, range) {
  if (!range.from || !range.to) {
    return undefined;
  }
  const visits = await readDays(shelf, datesIn(range));
  return visits?.filter(toFilter(range, time));
}

const visitRange = {
  url: /^\/appointments$/,

  async answer(lookup) {
    const items = await findVisits(lookup, lookup.params);
    return items && { items, nextCursor: null };
  },

  async remember({ shelf, time, params }, { items, nextCursor }) {
    if (params.from && params.to && !nextCursor) {
      await shelf.visits.patch({
        records: items,
        keyOf: dateOfVisit(time),
        isGone: toFilter(params, time),
      });
    }
  },
};

const oneVisit = {
  url: recordUrl('/appointments'),

  answer: ({ shelf, url }) => shelf.visits.find(idIn(url)),

  remember: ({ shelf, time }, visit) =>
    shelf.visits.patch({ records: [visit], keyOf: dateOfVisit(time) }),

  forget: ({ shelf, url }) => shelf.visits.remove(idIn(url)),
};

const visitsOfClient = {
  url: /^\/clients\/[0-9a-f-]{36}\/appointments$/,

  async answer({ shelf, url, params, isOffline }) {
    // The cached months are only a part of a client's visits.
    const cached =
      isOffline && (await readDays(shelf, await shelf.visits.listKeys()));
    if (!cached) {
      return undefined;
    }
    const clientId = idIn(url);
    const now = new Date().toISOString();
    const isUpcoming = visit => isOpen(visit) && visit.end > now;
    const visits = cached.filter(visit => visit.clientId === clientId);
    const items =
      params.when === 'upcoming'
        ? visits.filter(isUpcoming)
        : visits.filter(visit => !isUpcoming(visit)).reverse();
    return { items, nextCursor: null };
  },
};

export default [visitRange, oneVisit, visitsOfClient];

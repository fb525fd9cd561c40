import { isOpen } from '@chicory/domain/appointmentStatus';
import { addDays } from '@chicory/domain/dates';
import { idIn, mergeById, recordUrl, without } from './records';

const byStart = (a, b) => Date.parse(a.start) - Date.parse(b.start);

function changeVisits(shelf, change) {
  return shelf.update(
    'calendar',
    calendar => calendar && { ...calendar, visits: change(calendar.visits) },
  );
}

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

/** The visits of a range of dates, or undefined if it is not all cached. */
export async function findVisits({ shelf, time }, range) {
  const calendar = await shelf.read('calendar');
  const isCovered =
    calendar && range.from >= calendar.from && range.to <= calendar.to;
  return isCovered
    ? calendar.visits.filter(toFilter(range, time)).sort(byStart)
    : undefined;
}

const visitRange = {
  url: /^\/appointments$/,

  async answer(lookup) {
    const items = await findVisits(lookup, lookup.params);
    return items && { items, nextCursor: null };
  },

  async remember({ shelf, time, params }, { items, nextCursor }) {
    if (params.from && params.to && !nextCursor) {
      const isInRange = toFilter(params, time);
      const ids = new Set(items.map(visit => visit.id));
      await changeVisits(shelf, visits =>
        mergeById(visits, items).filter(
          visit => ids.has(visit.id) || !isInRange(visit),
        ),
      );
    }
  },
};

const oneVisit = {
  url: recordUrl('/appointments'),

  async answer({ shelf, url }) {
    const calendar = await shelf.read('calendar');
    const id = idIn(url);
    return calendar?.visits.find(visit => visit.id === id);
  },

  remember: ({ shelf }, visit) =>
    changeVisits(shelf, visits => mergeById(visits, [visit])),

  forget: ({ shelf, url }) =>
    changeVisits(shelf, visits => without(visits, idIn(url))),
};

const visitsOfClient = {
  url: /^\/clients\/[0-9a-f-]{36}\/appointments$/,
  // The cached months are only a part of a client's visits.
  offlineOnly: true,

  async answer({ shelf, url, params }) {
    const calendar = await shelf.read('calendar');
    if (!calendar) {
      return undefined;
    }
    const clientId = url.split('/')[2];
    const now = new Date().toISOString();
    const isUpcoming = visit => isOpen(visit) && visit.end > now;
    const visits = calendar.visits
      .filter(visit => visit.clientId === clientId)
      .sort(byStart);
    const items =
      params.when === 'upcoming'
        ? visits.filter(isUpcoming)
        : visits.filter(visit => !isUpcoming(visit)).reverse();
    return { items, nextCursor: null };
  },
};

export default [visitRange, oneVisit, visitsOfClient];

import { holdsSlot } from './appointmentStatus.js';
import { findClashes } from './clashes.js';
import { addDays, fromMinutes } from './dates.js';
import { workingSpans } from './hours.js';
import { spansOfVisit, subtractSpans } from './spans.js';
import { endOf } from './visitTimes.js';

export const SEARCH_DAYS = 28;
const MOST_TIMES = 8;
const STEP_MINUTES = 15;

// Someone with no hours may be booked at any time, but nobody wants 00:15 offered.
const DAYTIME_HOURS = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  start: '09:00',
  end: '17:00',
}));

/** Each quarter hour at which the visit fits into one of a date's gaps. */
function startsIn(time, date, gaps, durationMin) {
  const starts = [];
  for (const { from, to } of gaps) {
    const first = Math.ceil(from / STEP_MINUTES) * STEP_MINUTES;
    const last = to - durationMin;
    for (let minute = first; minute <= last; minute += STEP_MINUTES) {
      starts.push(time.toInstant(date, fromMinutes(minute)));
    }
  }
  return starts.filter(start => start !== null);
}

/**
 * The next few starts, from `earliest` on, at which the `wanted` visit
 * (`{ id, durationMin, locationId, isVirtual }`) clashes with nothing.
 * They follow one another, so that taking any leaves room for the rest.
 */
export function findFreeTimes(time, schedule, wanted, earliest) {
  const hours = schedule.hours.length > 0 ? schedule.hours : DAYTIME_HOURS;
  const diary = { ...schedule, hours };
  const taken = schedule.visits
    .filter(visit => visit.id !== wanted.id && holdsSlot(visit))
    .flatMap(visit => spansOfVisit(time, visit));
  const free = [];
  let notBefore = new Date(earliest);

  for (let day = 0; day < SEARCH_DAYS && free.length < MOST_TIMES; day += 1) {
    const date = addDays(time.dateOf(earliest), day);
    const gaps = subtractSpans(
      workingSpans(diary, date, wanted),
      taken.filter(span => span.date === date),
    );

    for (const start of startsIn(time, date, gaps, wanted.durationMin)) {
      const visit = { ...wanted, start, end: endOf(start, wanted.durationMin) };
      if (
        new Date(start) >= notBefore &&
        findClashes(time, diary, visit).length === 0
      ) {
        free.push(start);
        notBefore = new Date(visit.end);
      }
    }
  }
  return free.slice(0, MOST_TIMES);
}

import { findClashes } from './clashes.js';
import { addDays, fromMinutes } from './dates.js';
import { workingSpans } from './hours.js';
import { endOf, overlaps } from './visitTimes.js';

export const SEARCH_DAYS = 28;
const MOST_TIMES = 8;
const STEP_MINUTES = 15;

// Someone with no hours may be booked at any time, but nobody wants 00:15 offered.
const DAYTIME_HOURS = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  start: '09:00',
  end: '17:00',
}));

function startsOn(time, schedule, date, wanted) {
  const starts = [];
  for (const { from, to } of workingSpans(schedule, date, wanted)) {
    const latest = to - wanted.durationMin;
    for (let minute = from; minute <= latest; minute += STEP_MINUTES) {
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
  const free = [];
  let notBefore = new Date(earliest);

  for (let day = 0; day < SEARCH_DAYS && free.length < MOST_TIMES; day += 1) {
    const date = addDays(time.dateOf(earliest), day);
    const wholeDate = {
      start: time.startOfDay(date),
      end: time.startOfDay(addDays(date, 1)),
    };
    const visits = schedule.visits.filter(each => overlaps(each, wholeDate));
    const onDate = { ...schedule, hours, visits };

    for (const start of startsOn(time, onDate, date, wanted)) {
      const visit = { ...wanted, start, end: endOf(start, wanted.durationMin) };
      if (
        new Date(start) >= notBefore &&
        findClashes(time, onDate, visit).length === 0
      ) {
        free.push(start);
        notBefore = new Date(visit.end);
      }
    }
  }
  return free.slice(0, MOST_TIMES);
}

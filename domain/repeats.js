import { addDays } from './dates.js';

export const MAX_WEEKS_APART = 4;
export const MAX_REPEATS = 52;

export function repeatDates(firstDate, { everyWeeks, count }) {
  return Array.from({ length: count }, (_, index) =>
    addDays(firstDate, index * everyWeeks * 7),
  );
}

/**
 * Each `{ date, start }` of a series, at the same clock time as the first.
 * `start` is null on a date when the clocks jump over that time.
 */
export function repeatStarts(time, firstStart, { skipDates = [], ...repeat }) {
  const clockTime = time.timeOf(firstStart);
  return repeatDates(time.dateOf(firstStart), repeat)
    .filter(date => !skipDates.includes(date))
    .map(date => ({ date, start: time.toInstant(date, clockTime) }));
}

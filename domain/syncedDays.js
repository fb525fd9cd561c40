import { addDays } from './dates.js';

// Thirty days, and the one before: a visit can run past midnight into the first.
const DAYS_BACK = 31;
const DAYS_AHEAD = 90;

export const SYNCED_DAYS = DAYS_BACK + 1 + DAYS_AHEAD;

/** The part of the calendar that a phone keeps. */
export function syncedRange(today) {
  return { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
}

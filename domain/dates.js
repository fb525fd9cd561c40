import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// Plain dates ('YYYY-MM-DD') and clock times ('HH:mm'). Neither has a zone, so
// the arithmetic runs in UTC, where every day is 24 hours long.

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function addDays(date, days) {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Each date of a range, with both ends. */
export function datesIn({ from, to }) {
  const length = daysBetween(from, to) + 1;
  return Array.from({ length }, (_, index) => addDays(from, index));
}

/** 0 is Sunday. */
export function weekdayOf(date) {
  return new Date(date).getUTCDay();
}

export function formatDate(date, pattern = 'MMM D, YYYY') {
  return dayjs.utc(date).format(pattern);
}

export function toMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function fromMinutes(minutes) {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Whole years. Someone born on February 29 turns over on March 1. */
export function ageOn(date, birthDate) {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

import { addDays, datesIn, formatDate, weekdayOf } from '@chicory/domain/dates';

export const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'agenda', label: 'Agenda' },
];

function sevenDaysFrom(first) {
  return datesIn({ from: first, to: addDays(first, 6) });
}

/** Monday to Sunday. */
export function weekOf(date) {
  return sevenDaysFrom(addDays(date, -((weekdayOf(date) + 6) % 7)));
}

/** The dates that a view shows while it is on `date`. */
export function datesInView(view, date) {
  if (view === 'day') {
    return [date];
  }
  return view === 'week' ? weekOf(date) : sevenDaysFrom(date);
}

export function titleOfPeriod(dates, { withYear }) {
  const last = formatDate(dates.at(-1), withYear ? 'MMM D, YYYY' : 'MMM D');
  return dates.length === 1
    ? `${formatDate(dates[0], 'ddd')}, ${last}`
    : `${formatDate(dates[0], 'MMM D')} – ${last}`;
}

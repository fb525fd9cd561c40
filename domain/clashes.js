import { holdsSlot } from './appointmentStatus.js';
import { fromMinutes } from './dates.js';
import { workingSpans } from './hours.js';
import { spansOfVisit } from './spans.js';
import { overlaps, timeRangeOf } from './visitTimes.js';

function covers(spans, { from, to }) {
  return spans.some(span => span.from <= from && to <= span.to);
}

function describeOverlaps(time, schedule, visit) {
  return schedule.visits
    .filter(other => other.id !== visit.id)
    .filter(other => holdsSlot(other) && overlaps(other, visit))
    .map(({ clientName, ...other }) => {
      const which = clientName ? `${clientName}’s visit` : 'another visit';
      return `Overlaps ${which}, ${timeRangeOf(time, other)}.`;
    });
}

function describeHolidays(schedule, visit, span) {
  return schedule.holidays
    .filter(({ date }) => date === span.date)
    .filter(({ locationId }) => !locationId || locationId === visit.locationId)
    .map(({ label }) => `Falls on a holiday: ${label}.`);
}

function describeHours(schedule, visit, span) {
  const working = workingSpans(schedule, span.date, visit);
  if (covers(working, span)) {
    return [];
  }
  if (covers(workingSpans(schedule, span.date), span)) {
    return ['Outside availability: working at another location then.'];
  }
  if (working.length === 0) {
    return ['Outside availability: not working here that day.'];
  }
  const hours = working
    .map(({ from, to }) => `${fromMinutes(from)}–${fromMinutes(to)}`)
    .join(', ');
  return [`Outside availability: the hours that day are ${hours}.`];
}

/**
 * What stands in the way of a visit, as `{ kind, date, message }`.
 * `schedule` is its practitioner's `{ visits, holidays, hours, exceptions }`.
 * A visit there that has no `clientName` is described by its time alone.
 */
export function findClashes(time, schedule, visit) {
  const spans = spansOfVisit(time, visit);
  const messagesByKind = {
    overlap: describeOverlaps(time, schedule, visit),
    holiday: spans.flatMap(span => describeHolidays(schedule, visit, span)),
    hours: spans.flatMap(span => describeHours(schedule, visit, span)),
  };

  return Object.entries(messagesByKind).flatMap(([kind, messages]) =>
    [...new Set(messages)].map(message => ({
      kind,
      date: spans[0].date,
      message,
    })),
  );
}

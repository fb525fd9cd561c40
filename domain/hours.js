import { toMinutes, weekdayOf } from './dates.js';
import { joinSpans, subtractSpans, WHOLE_DAY } from './spans.js';

function spanOf({ start, end }) {
  return start ? { from: toMinutes(start), to: toMinutes(end) } : WHOLE_DAY;
}

/** A video visit can be held from wherever the member is working. */
function servesPlace(weekly, place) {
  return (
    !place ||
    place.isVirtual ||
    !weekly.locationId ||
    weekly.locationId === place.locationId
  );
}

/**
 * When one member works on a date: their weekly hours, plus and minus that
 * date's exceptions. Someone with no weekly hours is taken to work at any time.
 * With a `place` of `{ locationId, isVirtual }`, only hours kept there count.
 */
export function workingSpans({ hours, exceptions }, date, place) {
  const weekday = weekdayOf(date);
  const usual =
    hours.length === 0
      ? [WHOLE_DAY]
      : hours
          .filter(each => each.weekday === weekday && servesPlace(each, place))
          .map(spanOf);
  const onDate = exceptions.filter(exception => exception.date === date);
  const added = onDate.filter(({ available }) => available).map(spanOf);
  const removed = onDate.filter(({ available }) => !available).map(spanOf);

  return subtractSpans(joinSpans([...usual, ...added]), removed);
}

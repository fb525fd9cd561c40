import { DAY_MS, formatDate, MINUTE_MS, toMinutes } from './dates.js';

/**
 * Converts between instants and a practice's wall clock, without asking the
 * phone or the server about time zones, whose data may be out of date.
 *
 * `offsets` is `[{from, minutes}]` in time order: from that epoch millisecond
 * on, the clock is that many minutes ahead of UTC. An instant may be a Date, an
 * ISO string or epoch milliseconds.
 */
export function createPracticeTime(offsets) {
  function offsetAt(instant) {
    const epochMs = new Date(instant).getTime();
    let index = 0;
    while (index + 1 < offsets.length && offsets[index + 1].from <= epochMs) {
      index += 1;
    }
    return offsets[index].minutes;
  }

  /** A Date whose UTC fields read as the practice's clock does. */
  function wallClock(instant) {
    return new Date(
      new Date(instant).getTime() + offsetAt(instant) * MINUTE_MS,
    );
  }

  /** What a wall time means under the offsets before and after that day. */
  function readings(date, time) {
    const wallMs = Date.parse(date) + toMinutes(time) * MINUTE_MS;
    return [wallMs - DAY_MS, wallMs + DAY_MS].map(offsetAt).map(offset => {
      const instant = new Date(wallMs - offset * MINUTE_MS);
      return {
        instant: instant.toISOString(),
        exists: offsetAt(instant) === offset,
      };
    });
  }

  /** Null for a time that the clocks skip. A repeated time means the first. */
  function toInstant(date, time) {
    return (
      readings(date, time).find(reading => reading.exists)?.instant ?? null
    );
  }

  /** Where the clocks skip midnight, the day starts at the jump. */
  function startOfDay(date) {
    return toInstant(date, '00:00') ?? readings(date, '00:00')[0].instant;
  }

  const timeOf = instant => wallClock(instant).toISOString().slice(11, 16);

  return {
    offsetAt,
    toInstant,
    startOfDay,
    timeOf,
    dateOf: instant => wallClock(instant).toISOString().slice(0, 10),
    minutesOf: instant => toMinutes(timeOf(instant)),
    format: (instant, pattern) => formatDate(wallClock(instant), pattern),
  };
}

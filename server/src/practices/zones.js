import { createPracticeTime } from '@chicory/domain/practiceTime';
import moment from 'moment-timezone';

// moment-timezone is here for its pinned zone data. Node's own, and
// PostgreSQL's, can predate a change to a region's clocks.

const TABLE_START_MS = Date.UTC(2000, 0);
const TABLE_END_MS = Date.UTC(2100, 0);

const times = new Map();

export const isKnownZone = timezone => moment.tz.names().includes(timezone);

/** The table that domain/practiceTime works from. */
export function offsetsIn(timezone) {
  const { untils, offsets } = moment.tz.zone(timezone);
  return offsets
    .map((minutesBehind, index) => ({
      from: Math.max(untils[index - 1] ?? 0, TABLE_START_MS),
      minutes: 0 - minutesBehind,
    }))
    .filter(
      ({ from }, index) =>
        untils[index] > TABLE_START_MS && from < TABLE_END_MS,
    );
}

export function timeIn(timezone) {
  if (!times.has(timezone)) {
    times.set(timezone, createPracticeTime(offsetsIn(timezone)));
  }
  return times.get(timezone);
}

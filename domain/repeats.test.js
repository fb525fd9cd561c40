import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyVisit, SEEDED, toronto } from '../dev/testing/schedules.js';
import { repeatStarts } from './repeats.js';

const anyRepeat = fc.record({
  everyWeeks: fc.integer({ min: 1, max: 4 }),
  count: fc.integer({ min: 2, max: 52 }),
});

test('every visit of a series has the weekday and clock time of the first', () => {
  fc.assert(
    fc.property(anyVisit, anyRepeat, (first, repeat) => {
      const shown = repeatStarts(toronto, first.start, repeat)
        .filter(({ start }) => start !== null)
        .map(({ start }) => toronto.format(start, 'dddd HH:mm'));
      assert.deepEqual(
        [...new Set(shown)],
        [toronto.format(first.start, 'dddd HH:mm')],
      );
    }),
    SEEDED,
  );
});

test('a date on which the clocks skip the time has no start', () => {
  const first = toronto.toInstant('2027-03-07', '02:30');
  const [, second] = repeatStarts(toronto, first, { everyWeeks: 1, count: 2 });
  assert.deepEqual(second, { date: '2027-03-14', start: null });
});

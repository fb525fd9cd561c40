import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  anySchedule,
  anyVisit,
  SEEDED,
  toronto,
} from '../dev/testing/schedules.js';
import { findClashes } from './clashes.js';
import { findFreeTimes } from './freeTimes.js';
import { endOf } from './visitTimes.js';

const EMPTY = { visits: [], holidays: [], hours: [], exceptions: [] };

function forAnySearch(check) {
  fc.assert(
    fc.property(anySchedule, anyVisit, (schedule, wanted) =>
      check(
        findFreeTimes(toronto, schedule, wanted, wanted.start),
        schedule,
        wanted,
      ),
    ),
    SEEDED,
  );
}

test('all the free times can be booked together without a clash', () => {
  forAnySearch((starts, schedule, wanted) => {
    const offered = starts.map(start => ({
      ...wanted,
      id: start,
      status: 'booked',
      start,
      end: endOf(start, wanted.durationMin),
    }));
    const filled = { ...schedule, visits: [...schedule.visits, ...offered] };
    assert.deepEqual(
      offered.flatMap(visit => findClashes(toronto, filled, visit)),
      [],
    );
  });
});

test('free times come in order, from the earliest asked for', () => {
  forAnySearch((starts, schedule, wanted) => {
    const instants = [wanted.start.toISOString(), ...starts];
    assert.deepEqual(instants, [...instants].sort());
  });
});

test('the first time of an empty diary stays first unless a visit is in its way', () => {
  forAnySearch(([first], schedule, wanted) => {
    const [start] = findFreeTimes(
      toronto,
      { ...schedule, visits: [] },
      wanted,
      wanted.start,
    );
    fc.pre(start !== undefined);
    const visit = { ...wanted, start, end: endOf(start, wanted.durationMin) };
    assert.equal(
      first === start,
      findClashes(toronto, schedule, visit).length === 0,
    );
  });
});

test('someone with no hours is offered the daytime', () => {
  const starts = findFreeTimes(
    toronto,
    EMPTY,
    { durationMin: 50 },
    toronto.startOfDay('2027-02-10'),
  );
  assert.deepEqual([starts[0], starts.at(-1)].map(toronto.timeOf), [
    '09:00',
    '16:00',
  ]);
});

test('a service longer than any working span has no free time', () => {
  const hours = [{ weekday: 3, start: '09:00', end: '10:00' }];
  const earliest = toronto.startOfDay('2027-02-10');
  assert.deepEqual(
    findFreeTimes(toronto, { ...EMPTY, hours }, { durationMin: 90 }, earliest),
    [],
  );
});

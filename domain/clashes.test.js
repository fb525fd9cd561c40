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
import { MINUTE_MS, weekdayOf } from './dates.js';

const EMPTY = { visits: [], holidays: [], hours: [], exceptions: [] };
const WEDNESDAY_NOON = {
  start: '2027-02-10T17:00:00.000Z',
  end: '2027-02-10T17:50:00.000Z',
  locationId: 'queen',
};

function minutesOf({ start, durationMin }) {
  return Array.from(
    { length: durationMin },
    (_, index) => start.getTime() + index * MINUTE_MS,
  );
}

/** Compares the rule with a slow reading of it, one minute at a time. */
function checkByMinute(kind, clashesAt) {
  fc.assert(
    fc.property(anySchedule, anyVisit, (schedule, visit) => {
      assert.equal(
        findClashes(toronto, schedule, visit).some(
          clash => clash.kind === kind,
        ),
        minutesOf(visit).some(minute => clashesAt(minute, schedule, visit)),
      );
    }),
    SEEDED,
  );
}

function messagesFor(hours) {
  return findClashes(toronto, { ...EMPTY, hours }, WEDNESDAY_NOON).map(
    clash => clash.message,
  );
}

test('a visit overlaps just when it shares a minute with one that holds its slot', () => {
  checkByMinute('overlap', (minute, { visits }) =>
    visits.some(
      ({ status, start, end }) =>
        !['cancelled', 'noshow'].includes(status) &&
        start <= minute &&
        minute < end,
    ),
  );
});

test('a holiday clashes just when it closes the location for a minute of the visit', () => {
  checkByMinute('holiday', (minute, { holidays }, visit) =>
    holidays.some(
      ({ date, locationId }) =>
        date === toronto.dateOf(minute) &&
        [null, visit.locationId].includes(locationId),
    ),
  );
});

test('a visit is outside availability just when one of its minutes is', () => {
  checkByMinute('hours', (minute, { hours, exceptions }, visit) => {
    const date = toronto.dateOf(minute);
    const clock = toronto.timeOf(minute);
    const holdsMinute = ({ start, end }) =>
      !start || (start <= clock && clock < end);
    const isUsual = hours
      .filter(({ weekday }) => weekday === weekdayOf(date))
      .filter(
        each =>
          visit.isVirtual || [null, visit.locationId].includes(each.locationId),
      )
      .some(holdsMinute);
    const overrides = exceptions.filter(
      each => each.date === date && holdsMinute(each),
    );

    return overrides.length > 0
      ? overrides.some(({ available }) => !available)
      : hours.length > 0 && !isUsual;
  });
});

test('a visit never clashes with itself', () => {
  fc.assert(
    fc.property(anyVisit, visit => {
      assert.deepEqual(
        findClashes(toronto, { ...EMPTY, visits: [visit] }, visit),
        [],
      );
    }),
    SEEDED,
  );
});

test('a warning names the hours of that day', () => {
  assert.deepEqual(
    messagesFor([
      { weekday: 3, start: '13:00', end: '17:00' },
      { weekday: 3, start: '09:00', end: '12:00' },
    ]),
    ['Outside availability: the hours that day are 09:00–12:00, 13:00–17:00.'],
  );
});

test('a warning says when the hours are at another location', () => {
  assert.deepEqual(
    messagesFor([
      { weekday: 3, start: '09:00', end: '17:00', locationId: 'king' },
    ]),
    ['Outside availability: working at another location then.'],
  );
});

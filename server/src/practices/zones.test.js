import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@chicory/domain/dates';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { timeIn } from './zones.js';

const toronto = timeIn('America/Toronto');

const zones = fc.constantFrom(
  'America/Toronto',
  'America/Vancouver',
  'America/St_Johns',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'UTC',
);
const instants = fc
  .integer({ min: 0, max: 15 * 365 * 24 * 60 })
  .map(minutes => Date.UTC(2020, 0) + minutes * MINUTE_MS);

function holds(property) {
  fc.assert(fc.property(zones, instants, property), {
    seed: 2027,
    numRuns: 2000,
  });
}

test('keeps 10:00 at 10:00 on both sides of a clock change', () => {
  assert.deepEqual(
    ['2027-03-12', '2027-03-15'].map(date => toronto.toInstant(date, '10:00')),
    ['2027-03-12T15:00:00.000Z', '2027-03-15T14:00:00.000Z'],
  );
});

test('knows that Vancouver and Edmonton no longer change their clocks', () => {
  assert.deepEqual(
    ['America/Vancouver', 'America/Edmonton'].map(zone =>
      timeIn(zone).toInstant('2027-01-12', '10:00'),
    ),
    ['2027-01-12T17:00:00.000Z', '2027-01-12T16:00:00.000Z'],
  );
});

test('shows an instant on the practice’s clock', () => {
  assert.equal(
    toronto.format('2027-07-07T01:30Z', 'MMMM D, HH:mm'),
    'July 6, 21:30',
  );
});

test('has no instant for a time that the clocks skip', () => {
  assert.equal(toronto.toInstant('2027-03-14', '02:30'), null);
});

test('takes the first of a time that happens twice', () => {
  assert.equal(
    toronto.toInstant('2027-11-07', '01:30'),
    '2027-11-07T05:30:00.000Z',
  );
});

test('starts a day that has no midnight when the clocks jump', () => {
  assert.equal(
    timeIn('America/Havana').startOfDay('2024-03-10'),
    '2024-03-10T05:00:00.000Z',
  );
});

test('agrees with the zone data at any instant', () => {
  holds((zone, instant) => {
    const pattern = 'YYYY-MM-DD HH:mm';
    assert.equal(
      timeIn(zone).format(instant, pattern),
      moment.tz(instant, zone).format(pattern),
    );
  });
});

test('turns any clock reading into the first instant that shows it', () => {
  holds((zone, instant) => {
    const time = timeIn(zone);
    const first = time.toInstant(time.dateOf(instant), time.timeOf(instant));
    assert.equal(time.timeOf(first), time.timeOf(instant));
    assert.ok(Date.parse(first) <= instant);
  });
});

import { addDays, fromMinutes, MINUTE_MS } from '@chicory/domain/dates';
import { STATUSES } from '@chicory/domain/appointmentStatus';
import { endOf } from '@chicory/domain/visitTimes';
import fc from 'fast-check';
import { timeIn } from '../../server/src/practices/zones.js';

// Generators for property tests. Their three days hold Toronto's spring clock change.

export const SEEDED = { seed: 20270314, numRuns: 150 };
export const toronto = timeIn('America/Toronto');

const FIRST_DATE = '2027-03-13';
const FIRST_MS = Date.parse(toronto.startOfDay(FIRST_DATE));

const anyDate = fc.nat(2).map(days => addDays(FIRST_DATE, days));
const anyLocationId = fc.constantFrom(null, 'queen', 'king');
const anyHours = fc
  .uniqueArray(fc.nat(48), { minLength: 2, maxLength: 2 })
  .map(halfHours => ({
    start: fromMinutes(Math.min(...halfHours) * 30),
    end: fromMinutes(Math.max(...halfHours) * 30),
  }));

const withHours = (fields, hours = anyHours) =>
  fc.tuple(fc.record(fields), hours).map(([a, b]) => ({ ...a, ...b }));

export const anyVisit = fc
  .record({
    id: fc.uuid(),
    start: fc
      .nat(3 * 144)
      .map(tens => new Date(FIRST_MS + tens * 10 * MINUTE_MS)),
    durationMin: fc.constantFrom(10, 30, 50, 120),
    status: fc.constantFrom(...STATUSES),
    locationId: fc.constantFrom('queen', 'king'),
    isVirtual: fc.boolean(),
  })
  .map(visit => ({ ...visit, end: endOf(visit.start, visit.durationMin) }));

export const anySchedule = fc.record({
  visits: fc.array(anyVisit, { maxLength: 30, size: 'max' }),
  holidays: fc.array(
    fc.record({
      date: anyDate,
      locationId: anyLocationId,
      label: fc.constant('Closed'),
    }),
    { maxLength: 1 },
  ),
  hours: fc.array(
    withHours({ weekday: fc.constantFrom(6, 0, 1), locationId: anyLocationId }),
  ),
  exceptions: fc.array(
    withHours(
      { date: anyDate, available: fc.boolean() },
      fc.oneof(anyHours, fc.constant({ start: null, end: null })),
    ),
    { maxLength: 2 },
  ),
});

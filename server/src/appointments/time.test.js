import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';

const api = await apiForTests();
const [SUNDAY, WEDNESDAY, THURSDAY, FRIDAY] = [0, 3, 4, 5];

test('10:00 is 15:00Z before the clocks go forward and 14:00Z after', async () => {
  const desk = await createBookingDesk(api);
  const visits = [
    await desk.book('2027-03-12 10:00'),
    await desk.book('2027-03-15 10:00'),
  ];
  assert.deepEqual(
    visits.map(({ start }) => [start, desk.time.timeOf(start)]),
    [
      ['2027-03-12T15:00:00.000Z', '10:00'],
      ['2027-03-15T14:00:00.000Z', '10:00'],
    ],
  );
});

for (const [timezone, start] of [
  ['America/Vancouver', '2027-01-12T17:00:00.000Z'],
  ['America/Edmonton', '2027-01-12T16:00:00.000Z'],
]) {
  test(`10:00 in January follows the fixed clock of ${timezone}`, async () => {
    const desk = await createBookingDesk(api, { timezone });
    assert.equal((await desk.book('2027-01-12 10:00')).start, start);
  });
}

test('hours keep their clock times on the day the clocks change', async () => {
  const desk = await createBookingDesk(api);
  await desk.addHours(SUNDAY, '13:00', '17:00');
  assert.equal((await desk.request('2027-03-14 13:00')).status, 201);
  assert.deepEqual(clashKinds(await desk.request('2027-03-14 17:00')), [
    'hours',
  ]);
});

for (const [start, status, kinds] of [
  ['08:59', 422, ['hours']],
  ['09:00', 201, []],
  ['16:10', 201, []],
  ['16:11', 422, ['hours']],
]) {
  test(`50 minutes at ${start}, in hours of 09:00–17:00, answers ${status}`, async () => {
    const desk = await createBookingDesk(api);
    await desk.addHours(WEDNESDAY, '09:00', '17:00');
    const reply = await desk.request(`2027-02-10 ${start}`);
    assert.deepEqual([reply.status, clashKinds(reply)], [status, kinds]);
  });
}

test('an evening exception adds hours on its own date only', async () => {
  const desk = await createBookingDesk(api);
  await desk.addHours(THURSDAY, '09:00', '17:00');
  await desk.addHours(FRIDAY, '09:00', '17:00');
  await desk.addException({
    date: '2027-02-11',
    available: true,
    start: '19:00',
    end: '21:00',
  });
  assert.equal((await desk.request('2027-02-11 19:30')).status, 201);
  assert.deepEqual(clashKinds(await desk.request('2027-02-12 19:30')), [
    'hours',
  ]);
});

test('a day off removes that date’s hours', async () => {
  const desk = await createBookingDesk(api);
  await desk.addHours(WEDNESDAY, '09:00', '17:00');
  await desk.addException({ date: '2027-02-10', available: false });
  assert.deepEqual(clashKinds(await desk.request('2027-02-10 10:00')), [
    'hours',
  ]);
});

test('a range of dates is the practice’s, with both ends included', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-09 23:00');
  const first = await desk.book('2027-02-10 00:00');
  const last = await desk.book('2027-02-11 23:00');
  await desk.book('2027-02-12 00:00');
  assert.deepEqual(await desk.list('from=2027-02-10&to=2027-02-11'), [
    first,
    last,
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';

const api = await apiForTests();
const FOUR_WEEKLY = { everyWeeks: 1, count: 4 };

const statusesIn = async desk =>
  (await desk.list()).map(({ status }) => status);

test('a series keeps its clock time across a clock change', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-03-03 10:00', { repeat: { everyWeeks: 2, count: 2 } });
  assert.deepEqual(
    (await desk.list()).map(({ start }) => start),
    ['2027-03-03T15:00:00.000Z', '2027-03-17T14:00:00.000Z'],
  );
});

test('books as many as 52 visits', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-01 10:00', { repeat: { everyWeeks: 4, count: 52 } });
  assert.equal((await desk.list()).length, 52);
});

test('refuses 53 visits', async () => {
  const desk = await createBookingDesk(api);
  const { body } = await desk.request('2027-02-01 10:00', {
    repeat: { everyWeeks: 1, count: 53 },
  });
  assert.deepEqual(body.fields, { 'repeat.count': 'Book from 2 to 52 visits' });
});

test('lists each date’s clashes before saving any', async () => {
  const desk = await createBookingDesk(api);
  const other = await desk.book('2027-02-08 10:30');
  await desk.addHoliday('2027-02-15');
  const { body } = await desk.request('2027-02-01 10:00', {
    repeat: FOUR_WEEKLY,
  });
  assert.deepEqual(
    body.reasons.map(({ date, kind }) => [date, kind]),
    [
      ['2027-02-08', 'overlap'],
      ['2027-02-15', 'holiday'],
    ],
  );
  assert.deepEqual(await desk.list(), [other]);
});

test('leaves out skipped dates, the first among them', async () => {
  const desk = await createBookingDesk(api);
  const skipDates = ['2027-02-01', '2027-02-15'];
  await desk.book('2027-02-01 10:00', {
    repeat: { ...FOUR_WEEKLY, skipDates },
  });
  assert.deepEqual(
    (await desk.list()).map(({ start }) => desk.time.dateOf(start)),
    ['2027-02-08', '2027-02-22'],
  );
});

test('refuses a series with every date skipped', async () => {
  const desk = await createBookingDesk(api);
  const repeat = {
    everyWeeks: 1,
    count: 2,
    skipDates: ['2027-02-01', '2027-02-08'],
  };
  const { body } = await desk.request('2027-02-01 10:00', { repeat });
  assert.equal(body.message, 'Keep at least one date');
});

test('nobody can accept a date on which the clocks skip the time', async () => {
  const desk = await createBookingDesk(api);
  const reply = await desk.request('2027-03-07 02:30', {
    repeat: FOUR_WEEKLY,
    acceptClashes: true,
  });
  assert.deepEqual(clashKinds(reply), ['clockChange']);
});

test('cancels one visit of a series', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-01 10:00', { repeat: FOUR_WEEKLY });
  await desk.setStatus((await desk.list())[1], 'cancelled');
  assert.deepEqual(await statusesIn(desk), [
    'booked',
    'cancelled',
    'booked',
    'booked',
  ]);
});

test('cancels this and the following, and no visit outside the series', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-01 10:00', { repeat: FOUR_WEEKLY });
  await desk.book('2027-03-01 10:00');
  await desk.setStatus((await desk.list())[2], 'cancelled', {
    andFollowing: true,
  });
  assert.deepEqual(await statusesIn(desk), [
    'booked',
    'booked',
    'cancelled',
    'cancelled',
    'booked',
  ]);
});

test('a practitioner’s cancellation spares a later visit that a colleague took over', async () => {
  const desk = await createBookingDesk(api);
  const practitioner = await desk.addMember('practitioner');
  await desk.book('2027-02-01 10:00', {
    memberId: practitioner.id,
    repeat: { everyWeeks: 1, count: 2 },
  });
  const [first, second] = await desk.list();
  await desk.change(second, { memberId: desk.owner.id });
  await desk.setStatus(
    first,
    'cancelled',
    { andFollowing: true },
    practitioner,
  );
  assert.deepEqual(await statusesIn(desk), ['cancelled', 'booked']);
});

test('a colleague hears that the visit they took over was cancelled with its series', async () => {
  const desk = await createBookingDesk(api);
  const colleague = await desk.addMember('practitioner');
  await desk.book('2027-02-01 10:00', { repeat: FOUR_WEEKLY });
  const [first, second] = await desk.list();
  await desk.change(second, { memberId: colleague.id });
  await desk.setStatus(first, 'cancelled', { andFollowing: true });
  const [{ type, refId }] = (await colleague.get('/activity')).body.items;
  assert.deepEqual([type, refId], ['booking_cancelled', second.id]);
});

test('audits each visit that is cancelled with its series', async () => {
  const desk = await createBookingDesk(api);
  const first = await desk.book('2027-02-01 10:00', { repeat: FOUR_WEEKLY });
  await desk.setStatus(first, 'cancelled', { andFollowing: true });
  const rows = await api.query(
    "select from audit_log where practice_id = $1 and action = 'appointment.cancel'",
    [desk.id],
  );
  assert.equal(rows.length, 4);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';

const api = await apiForTests();
const SLOT = '2027-02-10 10:00';

test('a booking from the client app carries its source', async () => {
  const desk = await createBookingDesk(api);
  const { body } = await desk.platform.post(
    '/appointments',
    desk.booking(SLOT),
  );
  assert.equal(body.source, 'client');
});

test('the app cannot claim another source', async () => {
  const desk = await createBookingDesk(api);
  assert.equal((await desk.book(SLOT, { source: 'client' })).source, 'app');
});

test('the client app cannot accept a clash', async () => {
  const desk = await createBookingDesk(api);
  await desk.book(SLOT);
  const reply = await desk.platform.post(
    '/appointments',
    desk.booking(SLOT, { acceptClashes: true }),
  );
  assert.deepEqual(clashKinds(reply), ['overlap']);
});

test('the client app learns only the time of the visit in its way', async () => {
  const desk = await createBookingDesk(api);
  await desk.book(SLOT);
  const { body } = await desk.platform.post(
    '/appointments',
    desk.booking(SLOT),
  );
  assert.deepEqual(body.reasons, [
    {
      kind: 'overlap',
      date: '2027-02-10',
      message: 'Overlaps another visit, 10:00–10:50.',
    },
  ]);
});

test('a client reschedules', async () => {
  const desk = await createBookingDesk(api);
  const { id } = await desk.book(SLOT);
  const start = desk.at('2027-02-11 14:00');
  const { body } = await desk.platform.post(`/appointments/${id}/reschedule`, {
    start,
  });
  assert.deepEqual([body.start, body.changeSource], [start, 'client']);
});

test('a client cannot reschedule onto a holiday', async () => {
  const desk = await createBookingDesk(api);
  await desk.addHoliday('2027-02-15');
  const { id } = await desk.book(SLOT);
  const reply = await desk.platform.post(`/appointments/${id}/reschedule`, {
    start: desk.at('2027-02-15 10:00'),
    acceptClashes: true,
  });
  assert.deepEqual(clashKinds(reply), ['holiday']);
});

test('a client cancels without giving a reason', async () => {
  const desk = await createBookingDesk(api);
  const { id } = await desk.book(SLOT);
  const { body } = await desk.platform.post(`/appointments/${id}/cancel`, {});
  assert.deepEqual([body.status, body.changeSource], ['cancelled', 'client']);
});

test('a visit is not found under another practice’s path', async () => {
  const { id } = await (await createBookingDesk(api)).book(SLOT);
  const { platform } = await createBookingDesk(api);
  assert.equal(
    (await platform.post(`/appointments/${id}/cancel`, {})).status,
    404,
  );
});

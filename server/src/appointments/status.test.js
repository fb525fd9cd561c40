import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';
import { bodyOf } from '../../../dev/testing/caller.js';

const api = await apiForTests();
const THIS_MORNING = '2027-01-06 09:00';
const NEXT_MONTH = '2027-02-10 10:00';

test('completes a visit that has started', async () => {
  const desk = await createBookingDesk(api);
  const { body } = await desk.setStatus(
    await desk.book(THIS_MORNING),
    'completed',
  );
  assert.equal(body.status, 'completed');
});

test('completing a visit gives its practitioner a task for the note', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book(THIS_MORNING);
  await desk.setStatus(visit, 'completed');
  const { items } = await bodyOf(desk.owner.get('/tasks'));
  assert.deepEqual(
    items.map(task => task.linkId),
    [visit.id],
  );
});

test('refuses to complete a visit before it starts', async () => {
  const desk = await createBookingDesk(api);
  const { body } = await desk.setStatus(
    await desk.book(NEXT_MONTH),
    'completed',
  );
  assert.equal(body.code, 'status_move');
});

test('keeps the reason for a cancellation', async () => {
  const desk = await createBookingDesk(api);
  const { body } = await desk.setStatus(
    await desk.book(NEXT_MONTH),
    'cancelled',
    { cancelReason: ' Snowed in ' },
  );
  assert.equal(body.cancelReason, 'Snowed in');
});

test('refuses a cancellation with no reason', async () => {
  const desk = await createBookingDesk(api);
  const { body } = await desk.setStatus(
    await desk.book(NEXT_MONTH),
    'cancelled',
    { cancelReason: ' ' },
  );
  assert.deepEqual(body.fields, {
    cancelReason: 'Give a reason for cancelling',
  });
});

test('refuses to revive a cancelled visit', async () => {
  const desk = await createBookingDesk(api);
  const cancelled = await bodyOf(
    desk.setStatus(await desk.book(NEXT_MONTH), 'cancelled'),
  );
  assert.equal((await desk.setStatus(cancelled, 'booked')).status, 422);
});

test('answers 409 to a move from a version that has since changed', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book(NEXT_MONTH);
  await desk.setStatus(visit, 'confirmed');
  assert.equal((await desk.setStatus(visit, 'cancelled')).status, 409);
});

test('undoes a no-show', async () => {
  const desk = await createBookingDesk(api);
  const missed = await bodyOf(
    desk.setStatus(await desk.book(THIS_MORNING), 'noshow'),
  );
  assert.equal((await desk.setStatus(missed, 'booked')).body.status, 'booked');
});

test('warns when a no-show’s slot was given away meanwhile', async () => {
  const desk = await createBookingDesk(api);
  const missed = await bodyOf(
    desk.setStatus(await desk.book(THIS_MORNING), 'noshow'),
  );
  await desk.book(THIS_MORNING);
  assert.deepEqual(clashKinds(await desk.setStatus(missed, 'booked')), [
    'overlap',
  ]);
});

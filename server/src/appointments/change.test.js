import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { create } from '../../../dev/testing/records.js';

const api = await apiForTests();

async function activityOf({ id }) {
  const rows = await api.query(
    'select type from activity where ref_id = $1 order by created_at',
    [id],
  );
  return rows.map(({ type }) => type);
}

test('a visit moves over its own old time and keeps its id', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  const { body } = await desk.change(visit, {
    start: desk.at('2027-02-10 10:15'),
  });
  assert.deepEqual(
    [body.id, body.end],
    [visit.id, desk.at('2027-02-10 11:05')],
  );
});

test('rescheduling writes to Activity', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  await desk.change(visit, { start: desk.at('2027-02-11 10:00') });
  assert.deepEqual(await activityOf(visit), [
    'booking_new',
    'booking_rescheduled',
  ]);
});

test('changing only the note is no reschedule', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  await bodyOf(
    desk.change(visit, { start: visit.start, noteToClient: 'Bring shorts' }),
  );
  assert.deepEqual(await activityOf(visit), ['booking_new']);
});

test('of two visits moved to one slot at once, one is warned', async () => {
  const desk = await createBookingDesk(api);
  const visits = [
    await desk.book('2027-02-10 10:00'),
    await desk.book('2027-02-10 11:00'),
  ];
  const start = desk.at('2027-02-10 14:00');
  const replies = await Promise.all(
    visits.map(visit => desk.change(visit, { start })),
  );
  assert.deepEqual(replies.flatMap(clashKinds), ['overlap']);
});

test('a visit handed to a colleague is checked against their day', async () => {
  const desk = await createBookingDesk(api);
  const { id: memberId } = await desk.addMember('practitioner');
  await desk.book('2027-02-10 10:00', { memberId });
  const reply = await desk.change(await desk.book('2027-02-10 10:00'), {
    memberId,
  });
  assert.deepEqual(clashKinds(reply), ['overlap']);
});

test('another service gives the visit its length', async () => {
  const desk = await createBookingDesk(api);
  const service = await create(desk.owner, '/services', {
    name: 'Follow-up',
    durationMin: 20,
    price: '60.00',
  });
  const { body } = await desk.change(await desk.book('2027-02-10 10:00'), {
    serviceId: service.id,
  });
  assert.equal(body.end, desk.at('2027-02-10 10:20'));
});

test('a moved visit keeps its length though its service was shortened and retired', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  await api.query(
    'update services set duration_min = 20, active = false where id = $1',
    [visit.serviceId],
  );
  const { body } = await desk.change(visit, {
    start: desk.at('2027-02-10 14:00'),
  });
  assert.equal(body.end, desk.at('2027-02-10 14:50'));
});

test('refuses to move a cancelled visit', async () => {
  const desk = await createBookingDesk(api);
  const cancelled = await bodyOf(
    desk.setStatus(await desk.book('2027-02-10 10:00'), 'cancelled'),
  );
  const { body } = await desk.change(cancelled, {
    start: desk.at('2027-02-11 10:00'),
  });
  assert.equal(body.code, 'visit_closed');
});

test('answers 409 when the web changed the visit first', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  await api.query(
    "update appointments set status = 'confirmed' where id = $1",
    [visit.id],
  );
  assert.equal(
    (await desk.change(visit, { noteToClient: 'Bring shorts' })).status,
    409,
  );
});

test('a practitioner is told of a visit that is handed to someone else', async () => {
  const desk = await createBookingDesk(api);
  const { id: memberId } = await desk.addMember('practitioner');
  const visit = await desk.book('2027-02-10 10:00', { memberId });
  await desk.change(visit, { memberId: desk.owner.id });
  const jobs = await api.query(
    "select payload from graphile_worker._private_jobs where payload->>'memberId' = $1 order by id",
    [memberId],
  );
  assert.equal(jobs.at(-1).payload.notification.event, 'booking_cancelled');
});

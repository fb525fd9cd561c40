import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';

const api = await apiForTests();

test('takes a visit’s length from its service', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  assert.equal(visit.end, desk.at('2027-02-10 10:50'));
});

test('answers a booking with the visit as it is later read', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00', {
    noteToClient: 'Bring shorts',
  });
  const { body } = await desk.owner.get(`/appointments/${visit.id}`);
  assert.deepEqual(body, visit);
});

test('saves a booking that is sent twice once', async () => {
  const desk = await createBookingDesk(api);
  const first = await desk.book('2027-02-10 10:00');
  await desk.book('2027-02-10 10:00', { id: first.id });
  assert.deepEqual(await desk.list(), [first]);
});

test('refuses a used id with another time', async () => {
  const desk = await createBookingDesk(api);
  const { id } = await desk.book('2027-02-10 10:00');
  const { body } = await desk.request('2027-02-10 14:00', { id });
  assert.equal(body.code, 'id_taken');
});

test('writes a booking to Activity and to the audit log', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-02-10 10:00');
  const rows = await api.query(
    'select type, action from activity join audit_log using (ref_id) where ref_id = $1',
    [visit.id],
  );
  assert.deepEqual(rows, [
    { type: 'booking_new', action: 'appointment.create' },
  ]);
});

test('saves one of two overlapping requests sent at once, and warns the other', async () => {
  const desk = await createBookingDesk(api);
  const replies = await Promise.all([
    desk.request('2027-02-10 10:00'),
    desk.request('2027-02-10 10:30'),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422]);
  assert.deepEqual(replies.flatMap(clashKinds), ['overlap']);
});

test('leaves exactly one visit after 50 simultaneous requests for a slot', async () => {
  const desk = await createBookingDesk(api);
  const replies = await Promise.all(
    Array.from({ length: 50 }, () => desk.request('2027-02-10 10:00')),
  );
  assert.equal((await desk.list()).length, 1);
  assert.deepEqual(replies.flatMap(clashKinds), Array(49).fill('overlap'));
});

test('refuses to book an archived client', async () => {
  const desk = await createBookingDesk(api);
  const { id, version } = desk.client;
  await desk.owner.patch(`/clients/${id}`, { version, archived: true });
  const { body } = await desk.request('2027-02-10 10:00');
  assert.match(body.fields.clientId, /archived/);
});

test('refuses to book a retired service', async () => {
  const desk = await createBookingDesk(api);
  await api.query('update services set active = false where id = $1', [
    desk.service.id,
  ]);
  const { body } = await desk.request('2027-02-10 10:00');
  assert.equal(body.fields.serviceId, 'This service is no longer offered');
});

test('refuses to book a visit with the front desk', async () => {
  const desk = await createBookingDesk(api);
  const frontDesk = await desk.addMember('frontdesk');
  const { body } = await desk.request('2027-02-10 10:00', {
    memberId: frontDesk.id,
  });
  assert.equal(body.fields.memberId, 'Choose an active practitioner');
});

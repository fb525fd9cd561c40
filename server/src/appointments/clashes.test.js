import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  clashKinds,
  createBookingDesk,
} from '../../../dev/testing/appointments.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();

test('a clash names the visit in the way', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-10 10:00');
  const { body } = await desk.request('2027-02-10 10:30');
  assert.deepEqual(
    [body.code, body.message],
    ['booking_clash', 'Overlaps Maëlle Côté’s visit, 10:00–10:50.'],
  );
});

test('a clash saves nothing', async () => {
  const desk = await createBookingDesk(api);
  const first = await desk.book('2027-02-10 10:00');
  await desk.request('2027-02-10 10:30');
  assert.deepEqual(await desk.list(), [first]);
});

test('a refused booking is saved once its clashes are accepted', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-10 10:00');
  const booking = desk.booking('2027-02-10 10:30');
  await desk.owner.post('/appointments', booking);
  const reply = await desk.owner.post('/appointments', {
    ...booking,
    acceptClashes: true,
  });
  assert.equal(reply.status, 201);
});

test('a visit may start as another ends', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-10 10:00');
  assert.equal((await desk.request('2027-02-10 10:50')).status, 201);
});

test('a visit from the evening before is in the way after midnight', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-02-10 23:30');
  assert.deepEqual(clashKinds(await desk.request('2027-02-11 00:10')), [
    'overlap',
  ]);
});

for (const status of ['cancelled', 'noshow']) {
  test(`a ${status} visit frees its slot`, async () => {
    const desk = await createBookingDesk(api);
    await desk.setStatus(await desk.book('2027-02-10 10:00'), status);
    assert.equal((await desk.request('2027-02-10 10:00')).status, 201);
  });
}

test('a colleague’s visit is not in the way', async () => {
  const desk = await createBookingDesk(api);
  const colleague = await desk.addMember('practitioner');
  await desk.book('2027-02-10 10:00', { memberId: colleague.id });
  assert.equal((await desk.request('2027-02-10 10:00')).status, 201);
});

test('a clash names the holiday in the way', async () => {
  const desk = await createBookingDesk(api);
  await desk.addHoliday('2027-02-15');
  const { body } = await desk.request('2027-02-15 10:00');
  assert.equal(body.message, 'Falls on a holiday: Family Day.');
});

for (const [role, status] of Object.entries({
  owner: 201,
  admin: 201,
  practitioner: 422,
  frontdesk: 422,
})) {
  test(`accepting a holiday as ${role} answers ${status}`, async () => {
    const desk = await createBookingDesk(api);
    await desk.addHoliday('2027-02-15');
    const member = await desk.addMember(role);
    const booking = desk.booking('2027-02-15 10:00', {
      clientId: (await addClient(member)).id,
      memberId: role === 'frontdesk' ? desk.owner.id : member.id,
      acceptClashes: true,
    });
    assert.equal((await member.post('/appointments', booking)).status, status);
  });
}

test('free times step around visits and stay within hours', async () => {
  const desk = await createBookingDesk(api);
  await desk.addHours(3, '09:00', '12:00');
  const { memberId, serviceId, locationId } =
    await desk.book('2027-02-10 09:30');
  const query = new URLSearchParams({
    memberId,
    serviceId,
    locationId,
    from: '2027-02-10',
  });
  const { body } = await desk.owner.get(`/appointments/free-times?${query}`);
  assert.deepEqual(
    body.starts.slice(0, 2),
    ['2027-02-10 10:30', '2027-02-17 09:00'].map(desk.at),
  );
});

test('free times for a moved visit fit its own length, not its shortened service’s', async () => {
  const desk = await createBookingDesk(api);
  const { id, memberId, serviceId, locationId } =
    await desk.book('2027-02-09 10:00');
  await desk.book('2027-02-10 09:30');
  await desk.owner.patch(`/services/${serviceId}`, {
    version: 1,
    durationMin: 30,
  });
  const query = new URLSearchParams({
    appointmentId: id,
    memberId,
    serviceId,
    locationId,
    from: '2027-02-10',
  });
  const { body } = await desk.owner.get(`/appointments/free-times?${query}`);
  assert.equal(body.starts[0], desk.at('2027-02-10 10:30'));
});

test('free times never lie in the past', async () => {
  const desk = await createBookingDesk(api);
  const { memberId, serviceId, locationId } = desk.booking('2027-01-06 09:00');
  const query = new URLSearchParams({
    memberId,
    serviceId,
    locationId,
    from: '2026-12-01',
  });
  const { body } = await desk.owner.get(`/appointments/free-times?${query}`);
  assert.equal(body.starts[0], desk.at('2027-01-06 10:30'));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBookingDesk } from '../../../dev/testing/appointments.js';
import { bodyOf } from '../../../dev/testing/caller.js';

const api = await apiForTests();

const visitsOnHome = async member => (await bodyOf(member.get('/home'))).visits;

test('lists the visits of the practice’s day, not of the day in UTC', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-01-05 21:00');
  const tonight = await desk.book('2027-01-06 21:00');
  assert.deepEqual(await visitsOnHome(desk.owner), [tonight]);
});

test('leaves their client’s visit with a colleague off a practitioner’s day', async () => {
  const desk = await createBookingDesk(api);
  const practitioner = await desk.addMember('practitioner');
  const own = await desk.book('2027-01-06 11:00', {
    memberId: practitioner.id,
  });
  await desk.book('2027-01-06 14:00');
  assert.deepEqual(await visitsOnHome(practitioner), [own]);
});

test('shows the front desk every practitioner’s visits', async () => {
  const desk = await createBookingDesk(api);
  const visit = await desk.book('2027-01-06 11:00');
  assert.deepEqual(await visitsOnHome(await desk.addMember('frontdesk')), [
    visit,
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { submitForm } from '../../../dev/testing/intake.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';

const api = await apiForTests();

async function clinicWithActivity() {
  const clinic = await createClinic(api.url);
  const client = await addClient(clinic.owner);
  await clinic.addVisit(clinic.owner, client);
  await submitForm(clinic, client);
  return clinic;
}

async function types(member, query = '') {
  const { items } = await bodyOf(member.get(`/activity?${query}`));
  return items.map(entry => entry.type);
}

test('lists the newest entry first', async () => {
  const { owner } = await clinicWithActivity();
  assert.deepEqual(await types(owner), ['form_submitted', 'booking_new']);
});

test('continues the feed from its cursor', async () => {
  const { owner } = await clinicWithActivity();
  const { nextCursor } = await bodyOf(owner.get('/activity?limit=1'));
  assert.deepEqual(await types(owner, `cursor=${nextCursor}`), ['booking_new']);
});

test('shows a practitioner nothing about a colleague’s clients', async () => {
  const clinic = await clinicWithActivity();
  assert.deepEqual(await types(await clinic.addMember('practitioner')), []);
});

test('shows a practitioner what their own client did', async () => {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner');
  await submitForm(clinic, await addClient(practitioner));
  assert.deepEqual(await types(practitioner), ['form_submitted']);
});

test('shows a practitioner the cancellation that took a client out of their scope', async () => {
  const { owner, addMember, addVisit } = await createClinic(api.url);
  const practitioner = await addMember('practitioner');
  const { id, version } = await addVisit(owner, await addClient(owner), {
    memberId: practitioner.id,
  });
  await owner.post(`/appointments/${id}/status`, {
    status: 'cancelled',
    cancelReason: 'Sick',
    version,
  });
  assert.deepEqual(await types(practitioner), [
    'booking_cancelled',
    'booking_new',
  ]);
});

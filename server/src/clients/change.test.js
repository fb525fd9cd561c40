import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';

const api = await apiForTests();

const change = (member, { id, version }, changes) =>
  member.patch(`/clients/${id}`, { version, ...changes });

for (const timezone of ['America/Vancouver', 'Pacific/Auckland']) {
  test(`keeps the birth date when only the phone is edited in ${timezone}`, async () => {
    const { owner } = await createClinic(api.url, { timezone });
    const client = await addClient(owner, { dob: '1990-01-01' });
    const { body } = await change(owner, client, { phone: '416 555 0100' });
    assert.deepEqual(body, { ...client, phone: '416 555 0100', version: 2 });
  });
}

test('refuses an edit made before the web platform’s', async () => {
  const { owner } = await createClinic(api.url);
  const client = await addClient(owner);
  await api.query("update clients set address = 'Moved' where id = $1", [
    client.id,
  ]);
  assert.equal((await change(owner, client, { address: 'Old' })).status, 409);
});

test('lets an admin set the primary practitioner', async () => {
  const clinic = await createClinic(api.url);
  const admin = await clinic.addMember('admin');
  const { body } = await change(admin, await addClient(admin), {
    primaryPractitionerId: clinic.owner.id,
  });
  assert.equal(body.primaryPractitionerId, clinic.owner.id);
});

test('does not let a practitioner hand a client over', async () => {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner');
  const { status } = await change(practitioner, await addClient(practitioner), {
    primaryPractitionerId: clinic.owner.id,
  });
  assert.equal(status, 403);
});

test('refuses the front desk as a primary practitioner', async () => {
  const clinic = await createClinic(api.url);
  const frontDesk = await clinic.addMember('frontdesk');
  const { body } = await change(clinic.owner, await addClient(clinic.owner), {
    primaryPractitionerId: frontDesk.id,
  });
  assert.equal(
    body.fields.primaryPractitionerId,
    'Choose an active practitioner',
  );
});

test('deletes a client who has no history', async () => {
  const practitioner = await (
    await createClinic(api.url)
  ).addMember('practitioner');
  const client = await addClient(practitioner);
  await practitioner.delete(`/clients/${client.id}`);
  assert.deepEqual(
    await api.query('select from clients where id = $1', [client.id]),
    [],
  );
});

test('archives a client who has a history', async () => {
  const { owner, addVisit } = await createClinic(api.url);
  const client = await addClient(owner);
  await addVisit(owner, client);
  await owner.delete(`/clients/${client.id}`);
  const { body } = await owner.get('/clients?archived=true&q=cote');
  assert.deepEqual(
    body.items.map(found => found.id),
    [client.id],
  );
});

test('leaves an archived client out of the usual list', async () => {
  const { owner } = await createClinic(api.url);
  await change(owner, await addClient(owner), { archived: true });
  assert.deepEqual((await owner.get('/clients')).body.items, []);
});

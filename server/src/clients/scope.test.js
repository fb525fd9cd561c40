import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';

const api = await apiForTests();

/** A practitioner, and a client who is not theirs. */
async function strangers(grants) {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner', grants);
  const client = await addClient(clinic.owner, { dob: '1990-01-01' });
  const book = () =>
    clinic.addVisit(clinic.owner, client, { memberId: practitioner.id });
  const cancel = ({ id, version }) =>
    bodyOf(
      clinic.owner.post(`/appointments/${id}/status`, {
        status: 'cancelled',
        cancelReason: 'Sick',
        version,
      }),
    );
  return { clinic, practitioner, client, book, cancel };
}

const sees = async (member, client) =>
  (await member.get(`/clients/${client.id}`)).status === 200;
const NAMESAKES =
  '/clients/namesakes?firstName=maelle&lastName=COTE&dob=1990-01-01';

test('hides a colleague’s client from a practitioner', async () => {
  const { practitioner, client } = await strangers();
  assert.equal((await practitioner.get(`/clients/${client.id}`)).status, 404);
});

test('leaves a colleague’s client out of a search', async () => {
  const { practitioner } = await strangers();
  assert.deepEqual((await practitioner.get('/clients?q=cote')).body.items, []);
});

test('shows a client to a practitioner who has a visit with them', async () => {
  const { practitioner, client, book } = await strangers();
  await book();
  assert.equal(await sees(practitioner, client), true);
});

test('hides the client again once their only visit is cancelled', async () => {
  const { practitioner, client, book, cancel } = await strangers();
  await cancel(await book());
  assert.equal(await sees(practitioner, client), false);
});

test('keeps showing the client while another visit stands', async () => {
  const { practitioner, client, book, cancel } = await strangers();
  await book();
  await cancel(await book());
  assert.equal(await sees(practitioner, client), true);
});

test('shows every client to a practitioner with the wider grant', async () => {
  const { practitioner, client } = await strangers({ seesAllClients: true });
  assert.equal(await sees(practitioner, client), true);
});

test('finds a namesake whatever the case and accents', async () => {
  const { clinic, client } = await strangers();
  assert.deepEqual((await clinic.owner.get(NAMESAKES)).body.items, [client]);
});

test('does not warn of a namesake outside the scope', async () => {
  const { practitioner } = await strangers();
  assert.deepEqual((await practitioner.get(NAMESAKES)).body.items, []);
});

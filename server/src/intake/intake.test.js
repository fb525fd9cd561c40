import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { submitForm } from '../../../dev/testing/intake.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';

const api = await apiForTests();

async function submitted() {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(practitioner);
  return {
    clinic,
    practitioner,
    client,
    form: await submitForm(clinic, client),
  };
}

const openTasks = async member =>
  (await member.get('/tasks')).body.items.map(task => task.title);
const review = (member, form) => member.post(`/intake-forms/${form.id}/review`);

test('asks the primary practitioner to review a new form', async () => {
  const { practitioner } = await submitted();
  assert.deepEqual(await openTasks(practitioner), ['Review intake']);
});

test('asks the owner when the client has no practitioner', async () => {
  const clinic = await createClinic(api.url);
  await submitForm(clinic, await addClient(clinic.owner));
  assert.deepEqual(await openTasks(clinic.owner), ['Review intake']);
});

test('opens one task for a form that arrives twice', async () => {
  const { clinic, practitioner, client, form } = await submitted();
  await submitForm(clinic, client, { id: form.id });
  assert.deepEqual(await openTasks(practitioner), ['Review intake']);
});

test('closes the task whoever reviews the form', async () => {
  const { clinic, practitioner, form } = await submitted();
  await review(clinic.owner, form);
  assert.deepEqual(await openTasks(practitioner), []);
});

test('keeps the first reviewer', async () => {
  const { clinic, practitioner, form } = await submitted();
  await review(practitioner, form);
  assert.equal(
    (await review(clinic.owner, form)).body.reviewedBy,
    practitioner.id,
  );
});

test('shows the front desk that a form came in, without its answers', async () => {
  const { clinic, client } = await submitted();
  const frontDesk = await clinic.addMember('frontdesk');
  const { body } = await frontDesk.get(`/clients/${client.id}/intake-forms`);
  assert.equal(body.items[0].title, 'Health history');
  assert.doesNotMatch(JSON.stringify(body), /sore knee/);
});

test('does not let the front desk open a form', async () => {
  const { clinic, form } = await submitted();
  const frontDesk = await clinic.addMember('frontdesk');
  assert.equal((await frontDesk.get(`/intake-forms/${form.id}`)).status, 403);
});

test('hides a form from a practitioner who does not see the client', async () => {
  const { clinic, form } = await submitted();
  const colleague = await clinic.addMember('practitioner');
  assert.equal((await colleague.get(`/intake-forms/${form.id}`)).status, 404);
});

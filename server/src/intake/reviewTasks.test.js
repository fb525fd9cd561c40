import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { submitForm } from '../../../dev/testing/intake.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';
import { changeMember } from '../../../dev/testing/team.js';
import { queueJob } from '../jobs/queue.js';

const api = await apiForTests();

async function awaitingReview() {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(practitioner);
  return {
    ...clinic,
    practitioner,
    client,
    form: await submitForm(clinic, client),
  };
}

async function tasksAfterSweep(member) {
  await queueJob(api.database.db, 'handOnReviewTasks', {});
  await api.runJobs();
  return (await bodyOf(member.get('/tasks'))).items;
}

test('hands a review to the client’s new practitioner', async () => {
  const { owner, client, form, addMember } = await awaitingReview();
  const colleague = await addMember('practitioner');
  await owner.patch(`/clients/${client.id}`, {
    version: client.version,
    primaryPractitionerId: colleague.id,
  });

  const [task] = await tasksAfterSweep(colleague);
  assert.equal(task.linkId, form.id);
});

test('hands a deactivated practitioner’s review to the owner', async () => {
  const { owner, practitioner, form } = await awaitingReview();
  await changeMember(owner, practitioner, { active: false });

  const [task] = await tasksAfterSweep(owner);
  assert.equal(task.linkId, form.id);
});

test('leaves a review with someone who can still do it', async () => {
  const { practitioner } = await awaitingReview();
  const { items } = await bodyOf(practitioner.get('/tasks'));
  assert.deepEqual(await tasksAfterSweep(practitioner), items);
});

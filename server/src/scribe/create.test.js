import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { addClient } from '../../../dev/testing/records.js';
import { createScribeUser, uploadAudio } from '../../../dev/testing/scribe.js';

const api = await apiForTests();

const post = async (user, overrides) =>
  user.member.post('/scribe-jobs', await user.newJob(overrides));

test('refuses a member whose scribe is off', async () => {
  const user = await createScribeUser(api.url, { scribeEnabled: false });
  assert.equal((await post(user)).status, 403);
});

test('refuses a recording without consent', async () => {
  const user = await createScribeUser(api.url);
  const { status, body } = await post(user, { consentAt: undefined });
  assert.deepEqual([status, body.code], [422, 'consent_missing']);
});

test('stores on the note who recorded consent, and when', async () => {
  const user = await createScribeUser(api.url);
  const job = await user.record({ consentAt: '2027-01-05T19:00:00.000Z' });
  const rows = await api.query(
    'select consent_recorded, consent_by, consent_at from notes where id = $1',
    [job.noteId],
  );
  assert.deepEqual(rows, [
    {
      consent_recorded: true,
      consent_by: user.member.id,
      consent_at: new Date('2027-01-05T19:00:00.000Z'),
    },
  ]);
});

test('does not date consent in the future', async () => {
  const user = await createScribeUser(api.url);
  const job = await user.record({ consentAt: '2030-01-01T00:00:00.000Z' });
  assert.match(job.consentAt, /^2027-01-06/);
});

test('makes one note of a recording that is sent twice', async () => {
  const { member, client, newJob } = await createScribeUser(api.url);
  const job = await newJob();
  const replies = await Promise.all([
    member.post('/scribe-jobs', job),
    member.post('/scribe-jobs', job),
  ]);
  const { body } = await member.get(`/notes?clientId=${client.id}`);
  assert.deepEqual(
    [...replies.map(({ status }) => status), body.items.length],
    [201, 201, 1],
  );
});

test('refuses a summary longer than five minutes', async () => {
  const user = await createScribeUser(api.url);
  const { body } = await post(user, { kind: 'summary', durationSec: 301 });
  assert.equal(
    body.fields.durationSec,
    'This recording is longer than the scribe allows',
  );
});

test('accepts a session of 90 minutes', async () => {
  const user = await createScribeUser(api.url);
  assert.equal((await post(user, { durationSec: 5400 })).status, 201);
});

test('refuses audio that has not been uploaded', async () => {
  const user = await createScribeUser(api.url);
  const { body } = await post(user, { audioKeys: [randomUUID()] });
  assert.equal(body.code, 'media_missing');
});

test("refuses a colleague's audio", async () => {
  const user = await createScribeUser(api.url);
  const audioKey = await uploadAudio(
    await user.practice.addMember('practitioner'),
  );
  const { body } = await post(user, { audioKeys: [audioKey] });
  assert.equal(body.code, 'media_missing');
});

test("refuses a colleague's client", async () => {
  const user = await createScribeUser(api.url);
  const client = await addClient(await user.practice.addMember('practitioner'));
  assert.equal((await post(user, { clientId: client.id })).status, 404);
});

test('lists a job until it is ready', async () => {
  const user = await createScribeUser(api.url);
  await user.record();
  await api.runJobs();
  const waiting = await user.record();
  const { body } = await user.member.get('/scribe-jobs');
  assert.deepEqual(body.items, [waiting]);
});

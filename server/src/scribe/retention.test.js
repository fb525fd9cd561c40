import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@chicory/domain/dates';
import { sampleAudio } from '../../../dev/scribe/sampleAudio.js';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import {
  discardNote,
  saveNote,
  signNote,
  soapBody,
  storedText,
} from '../../../dev/testing/notes.js';
import { createScribeUser, uploadAudio } from '../../../dev/testing/scribe.js';
import scribeJobs from './jobs.js';

const api = await apiForTests();

const ALL = { audio: true, transcript: true };
const NOTHING = { audio: false, transcript: false };

async function isOnDisk(key) {
  await api.runJobs();
  return existsSync(api.mediaStore.pathOf(key));
}

async function whatIsKept(job) {
  const audio = await isOnDisk(job.audioKeys[0]);
  const passages = await api.query(
    'select from scribe_passages where job_id = $1',
    [job.id],
  );
  return { audio, transcript: passages.length > 0 };
}

async function draftedRecording(overrides) {
  const user = await createScribeUser(api.url);
  const job = await user.record(overrides);
  await api.runJobs();
  return { ...user, job, note: await user.readNote(job) };
}

async function signedRecording() {
  const recording = await draftedRecording();
  await bodyOf(signNote(recording.member, recording.note, { reviewed: true }));
  return recording;
}

async function sweepAfterDays(days) {
  api.clock.advance(days * DAY_MS);
  await scribeJobs(api).deleteExpiredRecordings();
  api.clock.advance(-days * DAY_MS);
}

const discard = (member, job) =>
  bodyOf(member.delete(`/scribe-jobs/${job.id}`));
const discardAudio = (member, audioKeys) =>
  bodyOf(member.post('/scribe-jobs/discarded-audio', { audioKeys }));

test('deletes audio and transcript 30 days after signing', async () => {
  const { job } = await signedRecording();
  await sweepAfterDays(30);
  assert.deepEqual(await whatIsKept(job), NOTHING);
});

test('keeps audio and transcript 29 days after signing', async () => {
  const { job } = await signedRecording();
  await sweepAfterDays(29);
  assert.deepEqual(await whatIsKept(job), ALL);
});

test('keeps the recording of an unsigned note', async () => {
  const { job } = await draftedRecording();
  await sweepAfterDays(365);
  assert.deepEqual(await whatIsKept(job), ALL);
});

test('keeps the signed text when its recording goes', async () => {
  const { job, note, readNote } = await signedRecording();
  await sweepAfterDays(30);
  assert.deepEqual((await readNote(job)).body, note.body);
});

test('deletes audio and transcript with a discarded draft', async () => {
  const { member, job, note } = await draftedRecording();
  await bodyOf(discardNote(member, note));
  assert.deepEqual(await whatIsKept(job), NOTHING);
});

test('deletes audio and transcript with a discarded job', async () => {
  const { member, job } = await draftedRecording();
  await discard(member, job);
  assert.deepEqual(await whatIsKept(job), NOTHING);
});

test('does not let a colleague discard a job', async () => {
  const { practice, job } = await draftedRecording();
  await discard(await practice.addMember('owner'), job);
  assert.deepEqual(await whatIsKept(job), ALL);
});

test('leaves no blank note behind a discarded job', async () => {
  const { member, job } = await draftedRecording({
    audio: sampleAudio({ silent: true }),
  });
  await discard(member, job);
  assert.equal((await member.get(`/notes/${job.noteId}`)).status, 404);
});

test('leaves no open task behind a discarded job', async () => {
  const { member, job } = await draftedRecording({
    audio: sampleAudio({ silent: true }),
  });
  await discard(member, job);
  assert.deepEqual(
    await api.query(
      'select from tasks where member_id = $1 and done_at is null',
      [member.id],
    ),
    [],
  );
});

test('keeps typed text when its job is discarded', async () => {
  const { member, job, note } = await draftedRecording({
    audio: sampleAudio({ silent: true }),
  });
  await bodyOf(saveNote(member, note, soapBody('My own words.')));
  await discard(member, job);
  assert.equal(await storedText(member, note), 'My own words.');
});

test('takes only the drafted text out of the note of a discarded job', async () => {
  const { member, record, readNote } = await createScribeUser(api.url);
  const job = await record();
  const note = await readNote(job);
  await bodyOf(saveNote(member, note, soapBody('My own words.')));
  await api.runJobs();

  await discard(member, job);

  const { body } = await readNote(job);
  assert.equal(body.map(({ html }) => html).join(''), '<p>My own words.</p>');
});

test('leaves a signed note as it is when its job is discarded', async () => {
  const { member, job, note, readNote } = await signedRecording();
  await discard(member, job);
  assert.deepEqual((await readNote(job)).body, note.body);
});

test("keeps a visit's other recording when one is discarded", async () => {
  const { practice, member, client, record } = await createScribeUser(api.url);
  const visit = await practice.addVisit(member, client);
  const first = await record({ appointmentId: visit.id });
  await discard(member, await record({ appointmentId: visit.id }));
  assert.deepEqual(await whatIsKept(first), ALL);
});

test('does not bring back a discarded job that is sent again', async () => {
  const { member, newJob } = await createScribeUser(api.url);
  const job = await newJob();
  await discard(member, await bodyOf(member.post('/scribe-jobs', job)));
  assert.equal((await member.post('/scribe-jobs', job)).status, 404);
});

test('deletes discarded audio that never became a job', async () => {
  const { member } = await createScribeUser(api.url);
  const key = await uploadAudio(member);
  await discardAudio(member, [key]);
  assert.equal(await isOnDisk(key), false);
});

test('does not let a colleague discard uploaded audio', async () => {
  const { practice, member } = await createScribeUser(api.url);
  const key = await uploadAudio(member);
  await discardAudio(await practice.addMember('owner'), [key]);
  assert.equal(await isOnDisk(key), true);
});

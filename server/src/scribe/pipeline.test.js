import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleAudio } from '../../../dev/scribe/sampleAudio.js';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import {
  saveNote,
  signNote,
  soapBody,
  storedText,
} from '../../../dev/testing/notes.js';
import { createScribeUser, uploadAudio } from '../../../dev/testing/scribe.js';
import { startTestApi } from '../../../dev/testing/testApi.js';
import { ScribeFailure } from './failure.js';

const api = await apiForTests({ settings: { LOG_LEVEL: 'silent' } });

const nextDraft = (t, draft) =>
  t.mock.method(api.drafter, 'draft', draft, { times: 1 });
const planOf = text => async () => [{ section: 'Plan', text, citations: [4] }];
const serverDown = () => Promise.reject(new ScribeFailure('It is down.'));

async function finishedJob(user, overrides) {
  const job = await user.record(overrides);
  await api.runJobs();
  return user.readJob(job);
}

async function retry(user, job) {
  await bodyOf(user.member.post(`/scribe-jobs/${job.id}/retry`));
  await api.runJobs();
  return user.readJob(job);
}

const type = async (user, job, text) =>
  bodyOf(saveNote(user.member, await user.readNote(job), soapBody(text)));

const openTasksOf = job =>
  api.query(
    'select member_id, link_type from tasks where link_id = $1 and done_at is null',
    [job.id],
  );

test('turns a recording into an AI draft', async () => {
  const user = await createScribeUser(api.url);
  const job = await finishedJob(user);
  const note = await user.readNote(job);
  assert.deepEqual(
    [job.state, job.progress, note.status],
    ['ready', 100, 'aiDraft'],
  );
});

test('says so in a draft made by the stand-ins', async () => {
  const user = await createScribeUser(api.url);
  const note = await user.readNote(await finishedJob(user));
  assert.match(note.body[0].html, /^<p>Sample draft/);
});

test('leaves the sections that were not discussed empty', async t => {
  nextDraft(t, planOf('Come back in 2 weeks.'));
  const user = await createScribeUser(api.url);
  const note = await user.readNote(await finishedJob(user));
  assert.deepEqual(
    note.body.map(({ html }) => html),
    ['', '', '', '<p>Come back in 2 weeks.</p>'],
  );
});

test("keeps a model's markup as text", async t => {
  nextDraft(t, planOf('Keep pain <b>low</b>'));
  const user = await createScribeUser(api.url);
  const note = await user.readNote(await finishedJob(user));
  assert.equal(note.body[3].html, '<p>Keep pain &lt;b&gt;low&lt;/b&gt;</p>');
});

test('keeps text that was typed while drafting', async t => {
  nextDraft(t, planOf('Come back in 2 weeks.'));
  const user = await createScribeUser(api.url);
  const note = await type(user, await user.record(), 'My own words.');
  await api.runJobs();
  assert.equal(
    await storedText(user.member, note),
    'My own words.\nCome back in 2 weeks.',
  );
});

test('leaves alone a note that was signed while drafting', async () => {
  const user = await createScribeUser(api.url);
  const note = await type(user, await user.record(), 'My own words.');
  await bodyOf(signNote(user.member, note));
  await api.runJobs();
  assert.equal(await storedText(user.member, note), 'My own words.');
});

test('retries into a new note when the first was signed', async () => {
  const user = await createScribeUser(api.url);
  const job = await user.record();
  await bodyOf(signNote(user.member, await type(user, job, 'My own words.')));
  await api.runJobs();
  const note = await user.readNote(await retry(user, job));
  assert.deepEqual([note.status, note.consentAt], ['aiDraft', job.consentAt]);
});

test('retries into a new note on the template that was chosen', async () => {
  const user = await createScribeUser(api.url);
  const template = (await bodyOf(user.member.get('/note-templates'))).items[1];
  const job = await user.record({ templateId: template.id });
  await bodyOf(signNote(user.member, await type(user, job, 'My own words.')));
  await api.runJobs();
  const note = await user.readNote(await retry(user, job));
  assert.equal(note.templateId, template.id);
});

test('times each file’s gaps from the start of the whole recording', async t => {
  const user = await createScribeUser(api.url);
  t.mock.method(api.transcriber, 'transcribe', async () => ({
    durationMs: 60_000,
    gaps: [{ startMs: 10_000, endMs: 20_000 }],
  }));
  const audioKeys = [
    await uploadAudio(user.member),
    await uploadAudio(user.member),
  ];

  const { gaps } = await finishedJob(user, { audioKeys });

  assert.deepEqual(gaps, [
    { startMs: 10_000, endMs: 20_000 },
    { startMs: 70_000, endMs: 80_000 },
  ]);
});

test('refuses to sign a draft that was not reviewed', async () => {
  const user = await createScribeUser(api.url);
  const note = await user.readNote(await finishedJob(user));
  assert.equal((await signNote(user.member, note)).body.code, 'not_reviewed');
});

test("replaces the phone's count with the measured length", async () => {
  const job = await finishedJob(await createScribeUser(api.url), {
    durationSec: 0,
  });
  assert.equal(job.durationSec, 80);
});

test('shows how far the writing has come', async t => {
  const user = await createScribeUser(api.url);
  const job = await user.record();
  let halfway;
  nextDraft(t, async ({ onProgress }) => {
    await onProgress(0.5);
    halfway = await user.readJob(job);
    return [];
  });
  await api.runJobs();
  assert.deepEqual([halfway.stage, halfway.progress], ['writing', 79]);
});

test('fails with no draft when no speech was heard', async () => {
  const user = await createScribeUser(api.url);
  const job = await finishedJob(user, { audio: sampleAudio({ silent: true }) });
  const text = await storedText(user.member, { id: job.noteId });
  assert.deepEqual(
    [job.state, job.error, text],
    ['failed', 'No speech was heard.', ''],
  );
});

test('fails when the speech holds nothing for a note', async t => {
  nextDraft(t, async () => []);
  const job = await finishedJob(await createScribeUser(api.url));
  assert.equal(job.error, 'Nothing that belongs in a note was heard.');
});

test('does not show the text of an unexpected error', async t => {
  nextDraft(t, () => Promise.reject(new Error('Cannot read "left knee"')));
  const job = await finishedJob(await createScribeUser(api.url));
  assert.equal(job.error, 'Something went wrong while drafting.');
});

test('says so when no speech server is set', async t => {
  const bare = await startTestApi({ adapters: { transcriber: null } });
  t.after(bare.close);
  const user = await createScribeUser(bare.url);
  const job = await user.record();
  await bare.runJobs();
  assert.equal(
    (await user.readJob(job)).error,
    'The scribe is not set up for your practice.',
  );
});

test('opens a task for a failed job', async t => {
  nextDraft(t, serverDown);
  const user = await createScribeUser(api.url);
  const job = await finishedJob(user);
  assert.deepEqual(await openTasksOf(job), [
    { member_id: user.member.id, link_type: 'scribeJob' },
  ]);
});

test('drafts from the kept audio on a retry', async t => {
  t.mock.method(api.transcriber, 'transcribe', serverDown, { times: 1 });
  const user = await createScribeUser(api.url);
  const failed = await finishedJob(user);
  const retried = await retry(user, failed);
  assert.deepEqual(
    [failed.error, retried.state, retried.error],
    ['It is down.', 'ready', null],
  );
});

test('closes the task on a retry', async t => {
  nextDraft(t, serverDown);
  const user = await createScribeUser(api.url);
  const job = await retry(user, await finishedJob(user));
  assert.deepEqual(await openTasksOf(job), []);
});

test('does not draft a ready job again on a retry', async () => {
  const user = await createScribeUser(api.url);
  const job = await finishedJob(user);
  const before = await user.readNote(job);
  assert.deepEqual(await user.readNote(await retry(user, job)), before);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createScribeUser, uploadAudio } from '../../../dev/testing/scribe.js';

const api = await apiForTests();

/** A drafted recording of two files, each of four 20-second passages. */
async function draftedRecording() {
  const user = await createScribeUser(api.url);
  const job = await user.record({
    audioKeys: [await uploadAudio(user.member), await uploadAudio(user.member)],
  });
  await api.runJobs();
  return { ...user, job, ...(await user.readEvidence(job)) };
}

test('ties a statement to the passage behind it', async () => {
  const { sections, passages } = await draftedRecording();
  assert.deepEqual(sections[2], {
    title: 'Assessment',
    statements: [
      {
        text: 'Mild ligament sprain, healing as expected.',
        flags: [],
        passageIds: [passages[2].id],
      },
    ],
  });
});

test('flags a drafted number that was not said', async () => {
  const { sections } = await draftedRecording();
  assert.deepEqual(sections[3].statements[0].flags, [
    { kind: 'number', message: 'The number 15 is not in the cited passages.' },
  ]);
});

test('times the second file from the start of the recording', async () => {
  const { passages } = await draftedRecording();
  assert.equal(passages[4].startMs, 80_000);
});

test('plays a passage as a WAV file', async () => {
  const { member, passages } = await draftedRecording();
  const { headers, body } = await member.get(
    `/scribe-passages/${passages[0].id}/audio`,
  );
  assert.deepEqual(
    [headers.get('Content-Type'), body.toString('ascii', 0, 4)],
    ['audio/wav', 'RIFF'],
  );
});

test('clips a passage from its own file', async t => {
  const clip = t.mock.method(api.transcriber, 'clip');
  const { member, job, passages } = await draftedRecording();
  await member.get(`/scribe-passages/${passages[5].id}/audio`);
  assert.deepEqual(clip.mock.calls[0].arguments, [
    api.mediaStore.pathOf(job.audioKeys[1]),
    { startMs: 20_000, endMs: 40_000 },
  ]);
});

test('audits the reading of a transcript', async () => {
  const { member, job } = await draftedRecording();
  const rows = await api.query(
    "select actor_id from audit_log where action = 'note.openTranscript' and ref_id = $1",
    [job.noteId],
  );
  assert.deepEqual(rows, [{ actor_id: member.id }]);
});

for (const [role, status] of [
  ['frontdesk', 403],
  ['practitioner', 404],
  ['owner', 404],
]) {
  test(`keeps a job, its transcript and its audio from a colleague who is ${role}`, async () => {
    const { practice, job, passages } = await draftedRecording();
    const colleague = await practice.addMember(role);
    const replies = await Promise.all([
      colleague.get(`/scribe-jobs/${job.id}`),
      colleague.get(`/notes/${job.noteId}/evidence`),
      colleague.get(`/scribe-passages/${passages[0].id}/audio`),
    ]);
    assert.deepEqual(
      replies.map(reply => reply.status),
      [status, status, status],
    );
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addNote, discardNote, signNote } from '../../../dev/testing/notes.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';

const api = await apiForTests();
const clinic = await createClinic(api.url);
const author = await clinic.addMember('practitioner');

async function newVisit() {
  const client = await addClient(author);
  const { id, version } = await clinic.addVisit(author, client);
  return {
    id,
    complete: () =>
      bodyOf(
        author.post(`/appointments/${id}/status`, {
          status: 'completed',
          version,
        }),
      ),
    startNote: (member = author) =>
      addNote(member, client, { appointmentId: id }),
    async openTaskLinks() {
      const rows = await api.query(
        "select link_id from tasks where client_id = $1 and title = 'Sign note' and done_at is null",
        [client.id],
      );
      return rows.map(row => row.link_id);
    },
  };
}

test('completing a visit opens its task', async () => {
  const visit = await newVisit();
  await visit.complete();
  assert.deepEqual(await visit.openTaskLinks(), [visit.id]);
});

test("starting a note takes over the visit's task", async () => {
  const visit = await newVisit();
  await visit.complete();
  const note = await visit.startNote();
  assert.deepEqual(await visit.openTaskLinks(), [note.id]);
});

test('completing a visit while its note is started opens one task', async () => {
  const visit = await newVisit();
  const [note] = await Promise.all([visit.startNote(), visit.complete()]);
  assert.deepEqual(await visit.openTaskLinks(), [note.id]);
});

test('signing closes the task', async () => {
  const visit = await newVisit();
  await visit.complete();
  await signNote(author, await visit.startNote());
  assert.deepEqual(await visit.openTaskLinks(), []);
});

test("a covering colleague's signature closes the task", async () => {
  const visit = await newVisit();
  await visit.complete();
  await signNote(clinic.owner, await visit.startNote(clinic.owner));
  assert.deepEqual(await visit.openTaskLinks(), []);
});

test('completing a visit whose note is signed opens no task', async () => {
  const visit = await newVisit();
  await signNote(author, await visit.startNote());
  await visit.complete();
  assert.deepEqual(await visit.openTaskLinks(), []);
});

test('discarding a draft removes its task', async () => {
  const visit = await newVisit();
  await discardNote(author, await visit.startNote());
  assert.deepEqual(await visit.openTaskLinks(), []);
});

test('a completed visit still owes a note after its draft is discarded', async () => {
  const visit = await newVisit();
  await visit.complete();
  await discardNote(author, await visit.startNote());
  assert.deepEqual(await visit.openTaskLinks(), [visit.id]);
});

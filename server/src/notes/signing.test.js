import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  addNote,
  addSignedNote,
  discardNote,
  saveNote,
  signNote,
  soapBody,
} from '../../../dev/testing/notes.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { addClient, create } from '../../../dev/testing/records.js';

const api = await apiForTests();
const practice = await createPractice(api.url);
const author = await practice.addMember('practitioner');
const client = await addClient(author);

const addAddendum = (member, note, overrides) =>
  create(member, `/notes/${note.id}/addenda`, {
    body: 'It was the left knee.',
    ...overrides,
  });

async function addendaOf(note) {
  return (await author.get(`/notes/${note.id}`)).body.addenda;
}

test("signs a note in its author's name", async () => {
  const note = await addSignedNote(author, client);
  assert.equal(note.status, 'signed');
  assert.equal(note.signature, 'Priya Nair');
});

test('keeps the credentials that a note was signed with', async () => {
  const admin = await practice.addMember('admin');
  const setTitle = title =>
    api.query('update members set title = $1 where id = $2', [title, admin.id]);
  await setTitle('PT Resident');
  const note = await addSignedNote(admin, client);
  await setTitle('PT');
  assert.equal(
    (await admin.get(`/notes/${note.id}`)).body.signature,
    'Adam Okafor, PT Resident',
  );
});

test('answers a repeated signing with the first signature', async () => {
  const note = await addNote(author, client);
  const first = await signNote(author, note);
  assert.deepEqual((await signNote(author, note)).body, first.body);
});

test('refuses to sign a version that the author has not seen', async () => {
  const note = await addNote(author, client);
  await saveNote(author, note, soapBody('Added on the web'));
  assert.equal((await signNote(author, note)).status, 409);
});

test('refuses to sign an empty note', async () => {
  const note = await addNote(author, client, { body: soapBody(' ') });
  assert.equal((await signNote(author, note)).body.code, 'note_empty');
});

test('refuses to edit a signed note', async () => {
  const note = await addSignedNote(author, client);
  assert.equal(
    (await saveNote(author, note, soapBody('Rewritten'))).body.code,
    'note_signed',
  );
});

test('refuses to discard a signed note', async () => {
  const note = await addSignedNote(author, client);
  assert.equal((await discardNote(author, note)).body.code, 'note_signed');
});

test("signs a colleague's addendum in the colleague's name", async () => {
  const note = await addSignedNote(author, client);
  await addAddendum(author, note);
  await addAddendum(await practice.addMember('admin'), note);
  assert.deepEqual(
    (await addendaOf(note)).map(addendum => addendum.signature),
    ['Priya Nair', 'Adam Okafor'],
  );
});

test('adds an addendum sent twice once', async () => {
  const note = await addSignedNote(author, client);
  const id = randomUUID();
  await addAddendum(author, note, { id });
  await addAddendum(author, note, { id });
  assert.equal((await addendaOf(note)).length, 1);
});

test('refuses an addendum to a draft', async () => {
  await assert.rejects(
    addAddendum(author, await addNote(author, client)),
    /note_not_signed/,
  );
});

for (const statement of [
  "update notes set body = '[]'",
  "update notes set status = 'draft', signed_at = null",
  'delete from notes',
  'truncate notes cascade',
  "update addenda set body = 'Rewritten'",
  'delete from addenda',
  'truncate addenda',
]) {
  test(`the database refuses "${statement}" once they are signed`, async () => {
    await addAddendum(author, await addSignedNote(author, client));
    await assert.rejects(api.query(statement), /is permanent/);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  addNote,
  addSignedNote,
  saveNote,
  signNote,
  soapBody,
} from '../../../dev/testing/notes.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { addClient } from '../../../dev/testing/records.js';
import { applyAiDraft } from './aiDrafts.js';

const api = await apiForTests();
const practice = await createPractice(api.url);
const author = await practice.addMember('practitioner');
const client = await addClient(author);

async function draftInto({ id }, statement = 'Sleeps better.') {
  await api.database.transaction(tx =>
    applyAiDraft(tx, id, [{ title: 'Subjective', statements: [statement] }]),
  );
  return (await author.get(`/notes/${id}`)).body;
}

test('adds drafted statements below typed text', async () => {
  const note = await draftInto(
    await addNote(author, client, { body: soapBody('Typed.', 'Walk.') }),
  );
  assert.deepEqual(note.body, soapBody('Typed.\nSleeps better.', 'Walk.'));
});

test('keeps markup in a statement as text', async () => {
  const note = await draftInto(
    await addNote(author, client, { body: undefined }),
    '<b>Pain</b>',
  );
  assert.equal(note.body[0].html, '<p>&lt;b&gt;Pain&lt;/b&gt;</p>');
});

test('writes nothing into a signed note', async () => {
  const signed = await addSignedNote(author, client);
  assert.deepEqual(await draftInto(signed), signed);
});

test('refuses to sign an AI draft that was not reviewed', async () => {
  const note = await draftInto(await addNote(author, client));
  assert.equal((await signNote(author, note)).body.code, 'not_reviewed');
});

test('still asks for a review after an AI draft is edited', async () => {
  const note = await draftInto(await addNote(author, client));
  const edited = await saveNote(author, note, soapBody('Sleeps much better.'));
  assert.equal((await signNote(author, edited.body)).body.code, 'not_reviewed');
});

test('signs a reviewed AI draft', async () => {
  const note = await draftInto(await addNote(author, client));
  assert.equal(
    (await signNote(author, note, { reviewed: true })).body.status,
    'signed',
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  addNote,
  discardNote,
  saveNote,
  soapBody,
  storedText,
} from '../../../dev/testing/notes.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();
const practice = await createPractice(api.url);
const author = await practice.addMember('practitioner');
const client = await addClient(author);

test("starts a note with its template's empty sections", async () => {
  const note = await addNote(author, client, { body: undefined });
  assert.deepEqual(note.body, soapBody(''));
});

test('makes one note from a create sent twice', async () => {
  const newcomer = await addClient(author);
  const id = randomUUID();
  await Promise.all([
    addNote(author, newcomer, { id }),
    addNote(author, newcomer, { id }),
  ]);
  const { body } = await author.get(`/notes?clientId=${newcomer.id}`);
  assert.equal(body.items.length, 1);
});

test('cleans a saved section to bold, italic and lists', async () => {
  const note = await addNote(author, client);
  const html =
    '<p onclick="x()"><strong>ROM</strong> a < b</p><img src=x onerror=x()>';
  const { body } = await saveNote(author, note, [{ title: 'Objective', html }]);
  assert.equal(body.body[0].html, '<p><b>ROM</b> a &lt; b</p>');
});

test('refuses a save over a newer version', async () => {
  const note = await addNote(author, client);
  await saveNote(author, note, soapBody('A B'));
  const { status } = await saveNote(author, note, soapBody('A C'));
  assert.equal(status, 409);
  assert.equal(await storedText(author, note), 'A B');
});

test('counts a direct update by the web platform as a newer version', async () => {
  const note = await addNote(author, client);
  await api.query('update notes set body = $1 where id = $2', [
    JSON.stringify(soapBody('A B')),
    note.id,
  ]);
  const { status } = await saveNote(author, note, soapBody('A C'));
  assert.equal(status, 409);
});

test('sees no conflict in a save whose text is already stored', async () => {
  const note = await addNote(author, client);
  const first = await saveNote(author, note, soapBody('A B'));
  const second = await saveNote(author, note, soapBody('A B'));
  assert.deepEqual(second.body, first.body);
});

test('refuses a note past the size limit', async () => {
  const note = await addNote(author, client);
  const { body } = await saveNote(
    author,
    note,
    soapBody('a'.repeat(60_000), 'b'.repeat(60_000)),
  );
  assert.match(body.message, /at most 100,000 characters/);
});

test('deletes a discarded draft', async () => {
  const note = await addNote(author, client);
  await discardNote(author, note);
  assert.equal((await author.get(`/notes/${note.id}`)).status, 404);
});

test('accepts a discard sent twice', async () => {
  const note = await addNote(author, client);
  await discardNote(author, note);
  assert.equal((await discardNote(author, note)).status, 204);
});

test('refuses to discard text that the author has not seen', async () => {
  const note = await addNote(author, client);
  await saveNote(author, note, soapBody('Added on the web'));
  assert.equal((await discardNote(author, note)).status, 409);
});

test('takes a discarded draft anew under the same id', async () => {
  const note = await addNote(author, client);
  await discardNote(author, note);
  await addNote(author, client, {
    id: note.id,
    body: soapBody('Unsent words'),
  });
  assert.equal(await storedText(author, note), 'Unsent words');
});

test("pages a client's notes, newest first", async () => {
  const newcomer = await addClient(author);
  const older = await addNote(author, newcomer);
  const newer = await addNote(author, newcomer);
  const path = `/notes?clientId=${newcomer.id}&limit=1`;
  const first = (await author.get(path)).body;
  const second = (await author.get(`${path}&cursor=${first.nextCursor}`)).body;
  assert.deepEqual(
    [first.items[0].id, second.items[0].id, second.nextCursor],
    [newer.id, older.id, null],
  );
});

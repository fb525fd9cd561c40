import assert from 'node:assert/strict';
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
import {
  addClient,
  create,
  createClinic,
} from '../../../dev/testing/records.js';

const api = await apiForTests();
const clinic = await createClinic(api.url);
const author = await clinic.addMember('practitioner');
const admin = await clinic.addMember('admin');
const client = await addClient(author);

test("makes an admin who covers a visit its note's author and signer", async () => {
  const visit = await clinic.addVisit(author, client);
  const note = await addSignedNote(admin, client, { appointmentId: visit.id });
  assert.deepEqual([note.authorId, note.signature], [admin.id, admin.name]);
});

for (const [action, attempt] of Object.entries({
  sign: note => signNote(admin, note),
  edit: note => saveNote(admin, note, soapBody('Rewritten')),
  discard: note => discardNote(admin, note),
})) {
  test(`an admin cannot ${action} a colleague's draft`, async () => {
    assert.equal((await attempt(await addNote(author, client))).status, 403);
  });
}

test('sends the front desk no note text', async () => {
  const frontDesk = await clinic.addMember('frontdesk');
  const visit = await clinic.addVisit(author, client);
  const note = await addSignedNote(author, client, {
    appointmentId: visit.id,
    body: soapBody('Confided'),
  });
  await create(author, `/notes/${note.id}/addenda`, { body: 'Confided' });
  const paths = [
    '/notes',
    `/notes/${note.id}`,
    `/appointments/${visit.id}`,
    `/clients/${client.id}`,
    '/home',
    '/tasks',
    '/activity',
  ];
  const replies = await Promise.all(paths.map(frontDesk.get));
  assert.doesNotMatch(JSON.stringify(replies), /Confided/);
});

test("hides the notes of a client outside a practitioner's scope", async () => {
  const colleague = await clinic.addMember('practitioner');
  const note = await addSignedNote(author, client);
  assert.equal((await colleague.get(`/notes/${note.id}`)).status, 404);
  assert.deepEqual((await colleague.get('/notes')).body.items, []);
});

test('refuses a note about a client outside the scope', async () => {
  await assert.rejects(
    addNote(await clinic.addMember('practitioner'), client),
    /404/,
  );
});

test("refuses a note on another client's visit", async () => {
  const visit = await clinic.addVisit(author, await addClient(author));
  await assert.rejects(
    addNote(author, client, { appointmentId: visit.id }),
    /404/,
  );
});

test("refuses another practice's template", async () => {
  const { owner } = await createClinic(api.url);
  const [template] = (await owner.get('/note-templates')).body.items;
  await assert.rejects(
    addNote(author, client, { templateId: template.id }),
    /404/,
  );
});

test('lets an author sign after the client has moved to a colleague', async () => {
  const leaver = await addClient(author);
  const note = await addNote(author, leaver);
  await api.query(
    'update clients set primary_practitioner_id = $1 where id = $2',
    [admin.id, leaver.id],
  );
  assert.equal((await signNote(author, note)).status, 200);
});

test('audits the opening of a note', async () => {
  const note = await addSignedNote(author, client);
  await admin.get(`/notes/${note.id}`);
  const rows = await api.query(
    "select actor_id from audit_log where action = 'note.open' and ref_id = $1",
    [note.id],
  );
  assert.deepEqual(rows, [{ actor_id: admin.id }]);
});

test("lists as unsigned only the member's own drafts", async () => {
  const newcomer = await clinic.addMember('admin');
  const draft = await addNote(newcomer, client);
  await addSignedNote(newcomer, client);
  await addNote(author, client);
  const { body } = await newcomer.get('/notes?unsigned=true');
  assert.deepEqual(
    body.items.map(note => note.id),
    [draft.id],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { addNote, addSignedNote } from '../../../dev/testing/notes.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();
const { platform, addMember } = await createPractice(api.url);
const author = await addMember('practitioner');
const client = await addClient(author);

async function addTemplate(sections = [{ title: 'Outcome' }]) {
  return (
    await platform.post('/note-templates', { name: 'Discharge', sections })
  ).body;
}

async function isOffered(template) {
  const { items } = (await author.get('/note-templates')).body;
  return items.some(({ id }) => id === template.id);
}

test('offers a template that the platform adds', async () => {
  assert.equal(await isOffered(await addTemplate()), true);
});

test('stops offering a retired template', async () => {
  const template = await addTemplate();
  await platform.patch(`/note-templates/${template.id}`, { active: false });
  assert.equal(await isOffered(template), false);
});

test('takes a note begun offline on a template since retired', async () => {
  const template = await addTemplate();
  await platform.patch(`/note-templates/${template.id}`, { active: false });
  const note = await addNote(author, client, { templateId: template.id });
  assert.equal(note.templateName, 'Discharge');
});

test('leaves a note as it was when its template changes', async () => {
  const template = await addTemplate();
  const note = await addSignedNote(author, client, { templateId: template.id });
  await platform.patch(`/note-templates/${template.id}`, {
    name: 'Closing',
    sections: [{ title: 'Summary' }],
  });
  assert.deepEqual((await author.get(`/notes/${note.id}`)).body, note);
});

test('refuses two sections with one title', async () => {
  const refusal = await addTemplate([{ title: 'Plan' }, { title: 'Plan' }]);
  assert.equal(refusal.fields.sections, 'Give each section its own title');
});

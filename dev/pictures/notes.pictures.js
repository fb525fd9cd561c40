import { expect } from '@playwright/test';
import { applyAiDraft } from '../../server/src/notes/aiDrafts.js';
import { addNote, saveNote, signNote, soapBody } from '../testing/notes.js';
import { test } from './fixtures.js';
import { setConnected } from './steps.js';

async function openNewDraft({ app, demo }, prepare) {
  const client = demo.clients.find(({ lastName }) => lastName.length > 20);
  const note = await addNote(demo.members.physio, client);
  await prepare?.(note);
  await app.signIn('physio');
  await app.press(/Unsigned notes/);
  await app.press(/Knee pain on stairs/);
  return note;
}

async function typeOffline(app, page) {
  await expect(page.getByText('Saved on the server')).toBeVisible();
  await setConnected(page, false);
  await app.type('Subjective', 'Knee pain on stairs, worse going down.');
}

test("a client's notes", async ({ app, page }) => {
  await app.signIn('physio');
  await app.openTab('Clients');
  await app.press(/Maëlle/);
  await app.press('Notes');
  await app.snap('notes-list');
  await page
    .getByRole('button', { name: /SOAP note/ })
    .last()
    .click();
  await app.snap('notes-signed');
  await page
    .getByText(/^Signed by/)
    .last()
    .scrollIntoViewIfNeeded();
  await app.snap('notes-signed-end');
  await app.press('Add addendum');
  await app.snap('notes-addendum');
  await app.press('Back');
  await app.press('Back');

  await app.press('Write note');
  await app.snap('notes-templates');
  await app.press(/^SOAP note/);
  await app.snap('notes-editor-empty');
  await page.getByLabel('Subjective', { exact: true }).click();
  await page.keyboard.type('Ran 5 km on Sunday. Pain ');
  await page.keyboard.press('ControlOrMeta+b');
  await page.keyboard.type('< 2/10');
  await app.snap('notes-editor-typing');
  await app.press('Earlier notes');
  await app.snap('notes-earlier');
  await app.press('Close');
  await app.press('Discard draft');
  await app.snap('notes-discard');
  await app.press('Discard draft');
});

test('a conflict', async ({ app, page, demo }) => {
  const note = await openNewDraft({ app, demo });
  await typeOffline(app, page);
  await app.press('Back');
  await app.snap('notes-unsigned-offline');
  await app.press(/worse going down/);
  await saveNote(demo.members.physio, note, soapBody('Knee pain since May.'));
  await setConnected(page, true);
  await page.getByText('Keep mine').scrollIntoViewIfNeeded();
  await app.snap('notes-conflict');
});

test('a note signed elsewhere', async ({ app, page, demo }) => {
  const note = await openNewDraft({ app, demo });
  await typeOffline(app, page);
  await signNote(demo.members.physio, note);
  await setConnected(page, true);
  await expect(page.getByText(/^Signed by/)).toBeAttached();
  await app.snap('notes-signed-elsewhere');
});

test('an AI draft', async ({ app, page, demo }) => {
  const drafted = [
    { title: 'Subjective', statements: ['Sleeps through the night now.'] },
  ];
  await openNewDraft({ app, demo }, ({ id }) =>
    demo.api.database.transaction(tx => applyAiDraft(tx, id, drafted)),
  );
  await expect(page.getByText('AI draft – review')).toBeVisible();
  await app.snap('notes-ai-draft');
});

test('no unsigned notes', async ({ app, demo }) => {
  await app.signIn(await demo.practice.addMember('practitioner'));
  await app.press(/Unsigned notes/);
  await app.snap('notes-unsigned-empty');
});

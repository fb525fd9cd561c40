import { screen } from '@testing-library/react-native';
import {
  discardNote,
  saveNote,
  signNote,
  soapBody,
  storedText,
} from '../../dev/testing/notes';
import { press, type } from '../support';
import { findSavedOnServer, openDraft, storedNote } from '../support/notes';

/** The phone turns "A" into "A C" offline, while `changeOnWeb` happens. */
async function diverge(changeOnWeb) {
  const { app, author, note } = await openDraft();
  await app.goOffline();
  await type('Subjective', 'A C');
  await changeOnWeb(author, note);
  await app.goOnline();
  return { app, author, note };
}

const saveOnWeb =
  (...texts) =>
  (author, note) =>
    saveNote(author, note, soapBody(...texts));

test('shows both texts when the web changed the same section', async () => {
  await diverge(saveOnWeb('A B'));

  expect(await screen.findByText('A B')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A C')).toBeOnTheScreen();
  expect(screen.getAllByText('Updated elsewhere')).not.toHaveLength(0);
});

test.each([
  ['Keep mine', 'A C'],
  ['Keep other', 'A B'],
  ['Keep both', 'A C\nA B'],
])('"%s" saves the chosen text', async (choice, text) => {
  const { author, note } = await diverge(saveOnWeb('A B'));

  await press(choice);

  await findSavedOnServer();
  expect(await storedText(author, note)).toBe(text);
});

test('does not offer to sign until a conflict is settled', async () => {
  await diverge(saveOnWeb('A B'));

  await screen.findByText('A B');

  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
});

test('joins changes to different sections by itself', async () => {
  const { author, note } = await diverge(saveOnWeb('A', 'Walk'));

  await findSavedOnServer();

  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Walk');
  expect(await storedText(author, note)).toBe('A C\nWalk');
});

test("offers the phone's text as an addendum when the note was signed meanwhile", async () => {
  const { author, note } = await diverge(signNote);

  await press('Continue as an addendum');
  await press('Sign addendum');

  await screen.findByText('Addendum 1');
  expect((await storedNote(author, note)).addenda).toMatchObject([
    { body: 'Subjective\nA C' },
  ]);
});

test('keeps unsent words when the draft was discarded meanwhile', async () => {
  const { author, note } = await diverge(discardNote);

  await findSavedOnServer();

  expect(await storedText(author, note)).toBe('A C');
});

test('does not sign text that arrived during the unlock prompt', async () => {
  const { app, author, note } = await openDraft();
  const { unlock } = app.device;
  const { prompt } = unlock;
  unlock.prompt = async reason => {
    await saveNote(author, note, soapBody('A B'));
    await app.services.drafts.refresh();
    return prompt(reason);
  };

  await press('Sign');
  await screen.findByDisplayValue('A B');
  await screen.findByRole('button', { name: 'Discard draft', disabled: false });

  expect(await storedNote(author, note)).toMatchObject({
    status: 'draft',
    body: soapBody('A B'),
  });
});

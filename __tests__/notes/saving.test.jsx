import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveNote, soapBody, storedText } from '../../dev/testing/notes';
import { create, openApp, press, type } from '../support';
import {
  createAuthor,
  findSavedOnServer,
  openDraft,
  openSignedNote,
  SAVE,
  storedNote,
  waitForSave,
} from '../support/notes';

test('a sentence typed just before going back reaches the server', async () => {
  const { app, author, note } = await openDraft();

  await type('Subjective', 'The whole sentence.');
  await app.goBack();

  await waitFor(async () =>
    expect(await storedText(author, note)).toBe('The whole sentence.'),
  );
});

test('says that a draft is on the phone until the server has it', async () => {
  const { app } = await openDraft();
  app.faults.script({ ...SAVE, answer: 'hold' });

  await type('Subjective', 'A B');
  await waitForSave(app);
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

  app.faults.release();
  expect(await findSavedOnServer()).toBeOnTheScreen();
});

test('keeps what is typed during a save', async () => {
  const { app, author, note } = await openDraft();
  app.faults.script({ ...SAVE, answer: 'hold' });
  await type('Subjective', 'A B');
  await waitForSave(app);

  await type('Subjective', 'A B C');
  app.faults.release();

  await findSavedOnServer();
  expect(await storedText(author, note)).toBe('A B C');
});

test('a save whose reply is lost does not conflict with later typing', async () => {
  const { app, author, note } = await openDraft();
  app.faults.script({ ...SAVE, answer: 'lostReply' });
  await type('Subjective', 'A B');
  await screen.findByText(/^Offline/);
  await app.goOffline();

  await type('Subjective', 'A B C');
  await app.goOnline();

  await findSavedOnServer();
  expect(await storedText(author, note)).toBe('A B C');
});

/** Leaves the phone offline, not knowing that the server has its new note. */
async function loseReplyToNewNote() {
  const { author, client } = await createAuthor();
  const app = await openApp(author, {
    route: 'Note',
    params: { clientId: client.id },
  });
  app.faults.script({ method: 'POST', path: '/notes', answer: 'lostReply' });
  await press(/^SOAP note/);
  await screen.findByText(/^Offline/);
  await app.goOffline();
  return { app, author };
}

test('a new note whose first reply is lost is made once', async () => {
  const { app, author } = await loseReplyToNewNote();

  await type('Subjective', 'A B');
  await app.goOnline();

  await findSavedOnServer();
  expect((await author.get('/notes')).body.items).toMatchObject([
    { preview: 'A B' },
  ]);
});

test('a new note whose first reply is lost keeps what the web wrote in it since', async () => {
  const { app, author } = await loseReplyToNewNote();
  const [note] = (await author.get('/notes')).body.items;
  await saveNote(author, note, soapBody('', 'Walk'));

  await type('Subjective', 'A B');
  await app.goOnline();

  await findSavedOnServer();
  expect(await storedText(author, note)).toBe('A B\nWalk');
});

test('signs the words that were not yet saved', async () => {
  const { author, note } = await openDraft();

  await type('Subjective', 'A B');
  await press('Sign');

  await screen.findByText('Signed by Priya Nair');
  expect(await storedText(author, note)).toBe('A B');
});

test('does not sign when the last words cannot be saved', async () => {
  const { app, author, note } = await openDraft();
  app.faults.script({ ...SAVE, answer: 500, times: 10 });

  await type('Subjective', 'A B');
  await press('Sign');

  await screen.findByText(/^Something went wrong/);
  expect((await storedNote(author, note)).status).toBe('draft');
});

test('keeps the text and gives the reason when the server refuses it', async () => {
  await openDraft();
  const text = 'a'.repeat(100_001);

  await type('Subjective', text);

  expect(
    await screen.findByText(/at most 100,000 characters/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Subjective')).toHaveDisplayValue(text);
});

test('says so when the phone cannot store the text', async () => {
  const { app } = await openDraft();
  await app.goOffline();
  app.device.storage.set = () => Promise.reject(new Error('The disk is full'));

  await type('Subjective', 'A B');

  expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
});

test('an addendum whose reply is lost is not offered for signing again', async () => {
  const { app } = await openSignedNote();
  app.faults.script({ method: 'POST', path: '/addenda', answer: 'lostReply' });
  await press('Add addendum');
  await type('Addendum', 'The client phoned.');

  await press('Sign addendum');
  await screen.findAllByText(/^(Offline|Addendum 1)/);
  await app.goOffline();
  await app.goOnline();

  expect(
    await screen.findByRole('button', { name: 'Add addendum' }),
  ).toBeOnTheScreen();
});

test('an addendum whose reply is lost is not offered again after a restart', async () => {
  const { app, author, note } = await openSignedNote();
  await press('Add addendum');
  await type('Addendum', 'The client phoned.');
  await create(author, `/notes/${note.id}/addenda`, {
    body: 'The client phoned.',
  });

  await app.restart();
  await app.goTo('Note', { noteId: note.id });

  expect(
    await screen.findByRole('button', { name: 'Add addendum' }),
  ).toBeOnTheScreen();
});

test('Home counts text that is only on this phone as unsigned', async () => {
  const { app } = await openSignedNote();
  await press('Add addendum');
  await type('Addendum', 'The client phoned.');

  await app.goTo('Home');

  expect(
    await screen.findByRole('button', { name: 'Unsigned notes, 1' }),
  ).toBeOnTheScreen();
});

test('saves on returning to the app, although the phone never said that its network is back', async () => {
  const { app } = await openDraft();
  await app.goOffline();
  await type('Subjective', 'Written in the basement');

  app.faults.setReachable(true);
  await app.stepAway(1);

  expect(await findSavedOnServer()).toBeOnTheScreen();
});

test('Back waits for the word that iOS hands over as the cursor leaves', async () => {
  const { app, note } = await openDraft();
  const box = screen.getByLabelText('Subjective');
  fireEvent(box, 'focus');

  await app.goBack();
  fireEvent.changeText(box, '膝');
  fireEvent(box, 'blur');

  await waitFor(() => expect(screen.queryByLabelText('Subjective')).toBeNull());
  expect(app.services.drafts.get(note.id).sections[0].html).toBe('<p>膝</p>');
});

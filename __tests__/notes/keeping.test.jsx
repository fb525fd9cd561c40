import { act, screen, waitFor } from '@testing-library/react-native';
import { storedText } from '../../dev/testing/notes';
import { createPractice, openApp, press, type } from '../support';
import {
  createAuthor,
  findSavedOnServer,
  openDraft,
  openSignedNote,
  SAVE,
  waitForSave,
} from '../support/notes';

const SENTENCE = 'The whole sentence.';

const waitForStored = (author, note) =>
  waitFor(async () => expect(await storedText(author, note)).toBe(SENTENCE));

/** Types while the server is failing, so that the sentence is only on the phone. */
async function typeUnsent(app) {
  app.faults.script({ ...SAVE, answer: 500 });
  await type('Subjective', SENTENCE);
  await waitForSave(app);
}

function breakDraftReads({ storage }) {
  const { get } = storage;
  jest
    .spyOn(storage, 'get')
    .mockImplementation(key =>
      key.includes('/drafts/') ? Promise.reject(new Error('Busy')) : get(key),
    );
}

test('a sentence typed offline is there after the app is killed', async () => {
  const { app, note } = await openDraft();
  await app.goOffline();
  await type('Subjective', SENTENCE);

  await app.restart({ offline: true });
  await app.goTo('Note', { noteId: note.id });

  expect(await screen.findByDisplayValue(SENTENCE)).toBeOnTheScreen();
});

test('a sentence typed offline reaches the server without being opened again', async () => {
  const { app, author, note } = await openDraft();
  await app.goOffline();
  await type('Subjective', SENTENCE);

  await app.restart();

  await waitForStored(author, note);
});

test('a note begun offline reaches the server when the network is back', async () => {
  const { author, client } = await createAuthor();
  const app = await openApp(author);
  await app.goOffline();
  await app.goTo('Note', { clientId: client.id });
  await press(/^SOAP note/);
  await type('Plan', SENTENCE);

  await app.goOnline();

  await findSavedOnServer();
  expect((await author.get('/notes')).body.items).toMatchObject([
    { preview: SENTENCE },
  ]);
});

test('unsent words outlast a launch at which the storage cannot be read', async () => {
  const { app, author, note } = await openDraft();
  await app.goOffline();
  await type('Subjective', SENTENCE);

  await app.restart({ prepare: breakDraftReads });
  await app.goTo('Note', { noteId: note.id });
  await screen.findByText('Your drafts did not open');
  app.device.storage.get.mockRestore();
  await press('Try again');

  await waitForStored(author, note);
});

test('saved drafts leave the phone when their author may no longer chart', async () => {
  const { app, clinic, author, note } = await openDraft();
  const { version } = (await clinic.owner.get(`/members/${author.id}`)).body;

  await clinic.owner.patch(`/members/${author.id}`, {
    version,
    role: 'frontdesk',
  });
  await act(app.synced);

  await waitFor(() =>
    expect([...app.disk.keys()].join()).not.toContain(note.id),
  );
});

test('a saved draft can be found offline', async () => {
  const { app } = await openDraft();
  await type('Subjective', SENTENCE);
  await findSavedOnServer();

  await app.restart({ offline: true });
  await app.goTo('UnsignedNotes');

  expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
});

test('writes no readable note text or name to the phone', async () => {
  const { app } = await openDraft();

  await typeUnsent(app);

  expect([...app.disk].join()).not.toMatch(/sentence|Côté/);
});

test('unsent words outlast a forced sign-out', async () => {
  const { app, author, note } = await openDraft();
  const { session } = app.services;
  await typeUnsent(app);

  await act(() => session.signOut({ voluntary: false }));
  await act(() =>
    session.signIn({ email: author.email, password: author.password }),
  );

  await waitForStored(author, note);
});

test("the next user of the phone does not get another's unsent words", async () => {
  const { app, clinic } = await openDraft();
  const { session } = app.services;
  const { email, password } = clinic.owner;
  await typeUnsent(app);

  await act(() => session.signOut({ voluntary: false }));
  await act(() => session.signIn({ email, password }));
  await app.goTo('UnsignedNotes');

  expect(await screen.findByText('All signed')).toBeOnTheScreen();
});

test('unsent words reach their own practice after a switch to another', async () => {
  const { app, author, note } = await openDraft();
  const { session } = app.services;
  const other = await createPractice();
  await other.addMember('owner', { email: author.email });
  await act(() => session.reloadProfile());
  await typeUnsent(app);

  await act(async () => session.choosePractice(other.id));

  await waitForStored(author, note);
});

test('an editor left open further back shows what was typed since', async () => {
  const { app, note } = await openDraft();
  await app.goTo('UnsignedNotes');
  await app.goTo('Note', { noteId: note.id });
  await type('Subjective', SENTENCE);

  await app.goBack();
  await app.goBack();

  expect(await screen.findByDisplayValue(SENTENCE)).toBeOnTheScreen();
});

test('an unsigned addendum is there after the app is killed', async () => {
  const { app, note } = await openSignedNote();
  await press('Add addendum');
  await type('Addendum', SENTENCE);

  await app.restart();
  await app.goTo('Note', { noteId: note.id });
  await press('Continue as an addendum');

  expect(await screen.findByDisplayValue(SENTENCE)).toBeOnTheScreen();
});

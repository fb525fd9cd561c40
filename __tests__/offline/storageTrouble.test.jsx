import { screen, waitFor } from '@testing-library/react-native';
import { addNote } from '../../dev/testing/notes';
import { createPractice, findSentMark, openThread } from '../messages/support';
import { fillDisk, press, type } from '../support';
import { openDraft } from '../support/notes';

const breakReads = ({ storage }) =>
  jest.spyOn(storage, 'keys').mockRejectedValue(new Error('Busy'));

test('sends a message although the phone cannot store it', async () => {
  const app = await openThread(await createPractice());
  await type('Message', 'Ice it tonight');
  fillDisk(app.device);

  await press('Send');

  expect(await findSentMark()).toBeOnTheScreen();
});

describe('words of a note that the phone could not store', () => {
  let scene;

  beforeEach(async () => {
    scene = await openDraft();
    const { app, note } = scene;
    await app.goOffline();
    const full = fillDisk(app.device);
    app.services.drafts.write(note.id, 'Plan', '<p>Rest</p>');
    await screen.findByText(/^Not saved yet/);
    full.mockRestore();
  });

  async function findAfterRestart() {
    await scene.app.restart({ offline: true });
    await scene.app.goTo('Note', { noteId: scene.note.id });
    return screen.findByDisplayValue('Rest');
  }

  test('are stored when another draft is', async () => {
    const { app, author, note } = scene;
    const other = await addNote(author, { id: note.clientId });

    await app.services.drafts.receive(other);

    expect(await findAfterRestart()).toBeOnTheScreen();
  });

  test('are stored on returning to the app after making room', async () => {
    await scene.app.stepAway(0);

    await waitFor(() => expect(screen.queryByText(/^Not saved/)).toBeNull());
    expect(await findAfterRestart()).toBeOnTheScreen();
  });
});

test('warns before a sign-out deletes drafts that could not be read', async () => {
  const { app } = await openDraft();
  await app.goOffline();
  await type('Subjective', 'Only on this phone');
  await app.restart({ offline: true, prepare: breakReads });
  await app.goTo('Settings');

  await press('Sign out');

  expect(
    await screen.findByText('Some work has not been sent'),
  ).toBeOnTheScreen();
});

test('reports a keystore that cannot be read at launch', async () => {
  const { app } = await openDraft();

  await app.restart({
    prepare: ({ keystore }) =>
      jest.spyOn(keystore, 'get').mockRejectedValue(new Error('Busy')),
  });

  await waitFor(() =>
    expect(app.device.crashReporter.reports).toMatchObject([
      { code: 'restore_failed' },
    ]),
  );
});

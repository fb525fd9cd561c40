import { act, screen, waitFor } from '@testing-library/react-native';
import { createScribeUser } from '../../dev/testing/scribe';
import { apiUrl, openApp, press, type } from '../support';
import runSql from '../support/runSql';
import { consentAndStart, findButton, findDraft } from './support';

const WRONG_NUMBER = /^Step-downs, 3 sets of 15/;

async function openAiDraft() {
  const { member, client, record } = await createScribeUser(apiUrl);
  const job = await record();
  const app = await openApp(member, {
    route: 'ScribeJob',
    params: { jobId: job.id },
  });
  await findDraft();
  return { app, client, member, job };
}

async function playPassage() {
  const { app } = await openAiDraft();
  await press(WRONG_NUMBER);
  await press('Play 1:00 to 1:20');
  await waitFor(() => expect(app.device.audio.playing()).not.toBeNull());
  return app;
}

test('a flagged statement shows with its reason, unasked', async () => {
  await openAiDraft();
  expect(await findButton(WRONG_NUMBER)).toHaveTextContent(/each day\..*15/);
});

test('correcting a flagged statement puts its flag away', async () => {
  await openAiDraft();
  await findButton(WRONG_NUMBER);
  await type('Plan', 'Step-downs, 3 sets of 10 each day.');
  expect(screen.queryByRole('button', { name: WRONG_NUMBER })).toBeNull();
});

test('a statement opens the passage that it cites, and no other', async () => {
  await openAiDraft();
  await press('Sources for 2 statements in Objective');
  await press(/^Flexion is 120 degrees/);

  expect(await screen.findByText(/120 degrees of flexion/)).toBeOnTheScreen();
  expect(screen.queryByText(/How has the knee been/)).toBeNull();
});

test('a statement with no source leads to the whole transcript', async () => {
  await openAiDraft();
  await press(/^Sample draft/);
  await press('Read the whole transcript');
  expect(await screen.findByText(/How has the knee been/)).toBeOnTheScreen();
});

test('Play sounds the passage’s own audio', async () => {
  const app = await playPassage();
  expect(app.device.audio.playing()).toContain(
    `audio/wav;base64,${btoa('RIF')}`,
  );
});

test('closing the sheet stops the sound', async () => {
  const app = await playPassage();
  await press('Close');
  expect(app.device.audio.playing()).toBeNull();
});

test('leaving the app stops the sound', async () => {
  const app = await playPassage();
  await act(async () => app.device.appState.set('background'));
  expect(app.device.audio.playing()).toBeNull();
});

test('nothing can be played while a recording is open', async () => {
  const { app, client } = await openAiDraft();
  await app.goTo('Scribe', { clientId: client.id, kind: 'session' });
  await consentAndStart();
  await findButton('Pause');
  await app.goBack();

  await press(WRONG_NUMBER);

  expect(await findButton('Play 1:00 to 1:20')).toBeDisabled();
});

test('a passage leaves no copy on the phone once it has played', async () => {
  const app = await playPassage();

  await app.stepAway(0);

  await waitFor(() =>
    expect([...app.disk.keys()]).not.toContainEqual(
      expect.stringMatching(/\.wav$/),
    ),
  );
});

test('a draft names the stretch that the microphone missed', async () => {
  const { app, job } = await openAiDraft();
  await runSql('update scribe_jobs set gaps = $1 where id = $2', [
    JSON.stringify([{ startMs: 720_000, endMs: 870_000 }]),
    job.id,
  ]);

  await app.restart();
  await app.goTo('Note', { noteId: job.noteId });

  expect(
    await screen.findByText('No sound from 12:00 to 14:30'),
  ).toBeOnTheScreen();
});

test('the recording can be deleted after its draft is made', async () => {
  const { member, job } = await openAiDraft();

  await press('Delete the recording');
  await press('Delete recording');
  await screen.findByText('Recording deleted');

  expect((await member.get(`/scribe-jobs/${job.id}`)).status).toBe(404);
});

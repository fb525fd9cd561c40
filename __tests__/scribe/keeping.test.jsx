import { act, screen, waitFor } from '@testing-library/react-native';
import { createPractice, press } from '../support';
import {
  audioOn,
  expectTimer,
  findButton,
  findDraft,
  keptRecording,
  notesOf,
  startRecording,
  stopAndReadJob,
  trayTitles,
  waitForRequest,
} from './support';

const forceSignOut = app =>
  act(() => app.services.session.signOut({ voluntary: false }));

const signIn = (app, { email, password }) =>
  app.services.session.signIn({ email, password });

const openPathOf = app =>
  `${app.device.files.documents}/${keptRecording(app).openFile}`;

async function switchPractice({ app, author }) {
  const other = await createPractice({ name: 'Lakeside Counselling' });
  await other.addMember('owner', { email: author.email });
  await app.services.session.reloadProfile();
  await act(() => app.services.session.choosePractice(other.id));
}

test('after a crash, the next launch offers the saved audio', async () => {
  const scene = await startRecording();
  await scene.app.restart();

  await screen.findByText('Chicory closed while recording');

  expect((await stopAndReadJob(scene)).audioKeys).toHaveLength(1);
});

test('the microphone stays off after a crash', async () => {
  const { app } = await startRecording();
  await app.restart();
  await findButton('Resume');
  expect(app.device.audio.isRecording()).toBe(false);
});

test('the length of audio saved by a crash comes from its size', async () => {
  const { app } = await startRecording();
  await app.device.files.appendBytes(openPathOf(app), new Uint8Array(80_000));
  await app.restart();
  await findButton('Resume');
  await expectTimer('0:10');
});

test('a crash before any audio was written says that nothing was recorded', async () => {
  const { app } = await startRecording();
  await app.device.files.writeBytes(openPathOf(app), new Uint8Array());
  await app.restart();
  await screen.findByText('Nothing was recorded');
  expect(await findButton('Stop and draft')).toBeDisabled();
});

test('a launch clears the notification that a crash left behind', async () => {
  const { app } = await startRecording();
  const [leftOver] = app.device.notifications.shown;
  await app.restart({ prepare: device => device.notifications.show(leftOver) });
  await findButton('Resume');
  expect(trayTitles(app)).not.toContain(leftOver.title);
});

test('a recording stopped offline is drafted once the network is back', async () => {
  const { app } = await startRecording();
  await app.goOffline();
  await press('Stop and draft');
  await screen.findByText(/^The audio is saved on this phone/);

  await app.goOnline();

  expect(await findDraft()).toBeOnTheScreen();
});

test('a recording stopped offline is sent after a restart', async () => {
  const scene = await startRecording();
  await scene.app.goOffline();
  await press('Stop and draft');
  await screen.findByText('Drafting…');

  await scene.app.restart();

  await waitFor(async () => expect(await notesOf(scene)).toHaveLength(1));
});

test('a lost reply leaves one draft', async () => {
  const scene = await startRecording();
  const { app } = scene;
  app.faults.script({
    method: 'POST',
    path: '/scribe-jobs',
    answer: 'lostReply',
  });
  await press('Stop and draft');
  await waitForRequest(app, 'POST', '/scribe-jobs');

  await app.goOffline();
  await app.goOnline();

  await findDraft();
  const [{ id }] = await notesOf(scene);
  const { body: note } = await scene.author.get(`/notes/${id}`);
  expect(JSON.stringify(note.body).match(/Flexion/g)).toHaveLength(1);
});

test('the phone’s copy goes once the server has the recording', async () => {
  const scene = await startRecording();
  await stopAndReadJob(scene);
  expect(audioOn(scene.app)).toEqual([]);
});

test('a forced sign-out turns the microphone off', async () => {
  const { app } = await startRecording();
  await forceSignOut(app);
  expect(app.device.audio.isRecording()).toBe(false);
});

test('a forced sign-out keeps the audio for the next sign-in', async () => {
  const scene = await startRecording();
  await forceSignOut(scene.app);
  await signIn(scene.app, scene.author);

  await screen.findByText('You were signed out while recording');

  expect((await stopAndReadJob(scene)).audioKeys).toHaveLength(1);
});

test('another user of the phone is not offered the audio', async () => {
  const { app, clinic } = await startRecording();
  await forceSignOut(app);
  await signIn(app, clinic.owner);
  await app.synced();
  expect(screen.queryByText(/recording/i)).toBeNull();
});

test('signing out warns of a recording', async () => {
  const { app } = await startRecording();
  await app.goTo('Settings');

  await press('Sign out');

  expect(
    await screen.findByText(/^1 note, message or recording/),
  ).toBeOnTheScreen();
});

test('signing out despite the warning removes the recording', async () => {
  const { app } = await startRecording();
  await app.goTo('Settings');

  await press('Sign out');
  await press('Delete and sign out');

  await findButton('Sign in');
  expect(app.device.audio.isRecording()).toBe(false);
  expect(audioOn(app)).toEqual([]);
});

test('recording goes on through a change of practice, and is drafted in its own', async () => {
  const scene = await startRecording();
  await switchPractice(scene);

  await press('Recording. Return to the recording');

  expect((await stopAndReadJob(scene)).appointmentId).toBe(scene.visit.id);
});

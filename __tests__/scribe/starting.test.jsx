import { screen } from '@testing-library/react-native';
import { bodyOf, press } from '../support';
import { endCall, joinRoom, startCall } from '../video/support';
import {
  consentAndStart,
  expectTimer,
  findButton,
  letPass,
  notesOf,
  openVisit,
  startRecording,
  stopAndReadJob,
} from './support';

const WITH_SCRIBE = { member: { scribeEnabled: true } };

async function openConsent(prepare) {
  const scene = await openVisit({ prepare });
  await press('Start scribe');
  return scene;
}

async function startSummary() {
  const { app, member } = await startCall(WITH_SCRIBE);
  await endCall();
  await press('Record a spoken summary');
  await consentAndStart();
  await findButton('Pause');
  return { app, author: member };
}

test('taking the consent tick back disables Start', async () => {
  await openConsent();
  await press('Client consented verbally');
  await press('Client consented verbally');
  expect(await findButton('Start recording')).toBeDisabled();
});

test('a denied microphone is explained, with a way to Settings', async () => {
  const { app } = await openConsent(({ audio }) => {
    audio.microphone.isAllowed = false;
  });
  await consentAndStart();
  await screen.findByText('Chicory cannot use the microphone');
  await press('Open settings');
  expect(app.device.links.opened).toEqual(['app-settings']);
});

test('a phone that needs notifications to record says that they are off', async () => {
  await openConsent(({ notifications }) => notifications.setAllowed(false));
  await consentAndStart();
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a microphone that did not start can be tried again', async () => {
  const { app } = await openConsent(({ audio }) => {
    audio.microphone.isBusy = true;
  });
  await consentAndStart();
  await screen.findByText('The microphone did not start');

  app.device.audio.microphone.isBusy = false;
  await press('Resume');

  await findButton('Pause');
  expect(app.device.audio.isRecording()).toBe(true);
});

test('drafts into the chosen template', async () => {
  const scene = await openConsent();
  const { items } = await bodyOf(scene.author.get('/note-templates'));
  await press(items[1].name);
  await consentAndStart();
  await findButton('Pause');

  await stopAndReadJob(scene);

  expect(await notesOf(scene)).toMatchObject([{ templateId: items[1].id }]);
});

test('a second recording cannot start while one is open', async () => {
  const { app, client } = await startRecording();
  await app.goTo('Scribe', { clientId: client.id, kind: 'summary' });
  await press('Client consented verbally');

  expect(screen.getByText('Another recording is open')).toBeOnTheScreen();
  expect(await findButton('Start recording')).toBeDisabled();
});

test('recording cannot start during a video visit', async () => {
  const { app, room } = await joinRoom(WITH_SCRIBE);
  await app.goTo('Scribe', { clientId: room.clientId, kind: 'session' });
  await press('Client consented verbally');

  expect(
    screen.getByText('Leave the video visit before recording.'),
  ).toBeOnTheScreen();
  expect(await findButton('Start recording')).toBeDisabled();
});

test('a spoken summary after a video visit becomes an AI draft', async () => {
  const job = await stopAndReadJob(await startSummary());
  expect(job).toMatchObject({ kind: 'summary', state: 'ready' });
});

test('a spoken summary ends at 5 minutes', async () => {
  await startSummary();
  await letPass(6 * 60);
  await screen.findByText('Recording reached its limit');
  await expectTimer('5:00');
});

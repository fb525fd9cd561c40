import { screen, waitFor } from '@testing-library/react-native';
import { press, setPhoneClock } from '../support';
import {
  expectTimer,
  findButton,
  letPass,
  startRecording,
  stopAndReadJob,
  trayTitles,
} from './support';

const MINUTE_MS = 60_000;

async function pause() {
  await press('Pause');
  await findButton('Resume');
}

test('Pause turns the microphone off', async () => {
  const { app } = await startRecording();
  await pause();
  expect(app.device.audio.isRecording()).toBe(false);
});

test('the timer leaves out the time spent paused', async () => {
  await startRecording();
  await letPass(60);
  await pause();
  await letPass(180);
  await press('Resume');
  await findButton('Pause');
  await letPass(60);
  await expectTimer(/^2:\d\d$/);
});

test('an ongoing notification shows while recording, and names nobody', async () => {
  const { app } = await startRecording();
  expect(app.device.notifications.shown).toContainEqual({
    id: 'recording',
    channel: 'recording',
    title: 'The scribe is recording',
    ongoing: true,
  });
});

test('Pause takes back the notification and the scheduled warning', async () => {
  const { app } = await startRecording();
  await pause();
  expect(app.device.notifications.shown).toEqual([]);
  expect(app.device.notifications.scheduled).toEqual([]);
});

test('the bar leads back to a recording from another screen', async () => {
  const { app } = await startRecording();
  await app.goTo('Clients');
  await press('Recording. Return to the recording');
  expect(await findButton('Pause')).toBeOnTheScreen();
});

test('recording goes on under the app’s lock', async () => {
  const { app } = await startRecording();
  app.device.unlock.answerNext('failed');
  await app.stepAway(6);
  expect(app.services.lock.state.get().locked).toBe(true);
  expect(app.device.audio.isRecording()).toBe(true);
});

test('Resume after a phone call at 12:00 keeps the earlier audio', async () => {
  const scene = await startRecording();
  await letPass(12 * 60);
  scene.app.device.audio.recorder().interrupt();
  await letPass(150);

  await screen.findByText('Recording was interrupted');
  await press('Resume');
  await findButton('Pause');

  const job = await stopAndReadJob(scene);
  expect(job.audioKeys).toHaveLength(2);
});

test('a phone call that came and went while the app slept is shown too', async () => {
  const { app } = await startRecording();

  setPhoneClock(Date.now() + 2 * MINUTE_MS);
  app.device.audio.recorder().miss(2 * MINUTE_MS);

  expect(
    await screen.findByText('Recording was interrupted'),
  ).toBeOnTheScreen();
});

test('an interruption raises a notification, for a phone that is locked', async () => {
  const { app } = await startRecording();
  app.device.audio.recorder().interrupt();
  await waitFor(() =>
    expect(trayTitles(app)).toEqual(['Recording has stopped']),
  );
});

test('a dead microphone is shown', async () => {
  const { microphone } = (await startRecording()).app.device.audio;

  microphone.hears = 'nothing';
  await letPass(120);

  expect(
    await screen.findByText('The microphone hears nothing'),
  ).toBeOnTheScreen();
});

test('a microphone that comes back shows the stretch that it missed', async () => {
  const { microphone } = (await startRecording()).app.device.audio;
  await letPass(12 * 60);
  await expectTimer(/^12:/);

  microphone.hears = 'nothing';
  await letPass(120);
  await screen.findByText('The microphone hears nothing');
  microphone.hears = 'speech';

  expect(
    await screen.findByText(/^No sound from 12:\d\d to 14:\d\d$/),
  ).toBeOnTheScreen();
});

test('Android’s own Stop button keeps the time that passed with timers stopped', async () => {
  const { app } = await startRecording();

  setPhoneClock(Date.now() + 10 * MINUTE_MS);
  app.device.audio.recorder().endByItself();

  await screen.findByText('Stopped from outside Chicory');
  await expectTimer(/^10:\d\d$/);
});

test('the screen warns at 85 minutes', async () => {
  await startRecording();
  await letPass(85 * 60);
  expect(
    await screen.findByText('Recording stops at 90 minutes'),
  ).toBeOnTheScreen();
});

test('the warning is scheduled for 85 recorded minutes, across a pause', async () => {
  const { app } = await startRecording();
  await letPass(10 * 60);
  await pause();
  await press('Resume');

  await waitFor(() =>
    expect(app.device.notifications.scheduled).toHaveLength(1),
  );
  const [{ at }] = app.device.notifications.scheduled;
  expect(Math.round((at - Date.now()) / MINUTE_MS)).toBe(75);
});

test('a recording ends at 90 minutes, and waits to be drafted', async () => {
  const { app } = await startRecording();
  await app.stepAway(100);

  await findButton('Draft the note');
  await expectTimer('1:30:00');
  expect(screen.queryByText('Resume')).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { fillDisk, press } from '../support';
import { audioOn, findDraft, startRecording, waitForRequest } from './support';

const findWarning = () => screen.findByText(/Is its storage full\?/);

let app;

beforeEach(async () => {
  ({ app } = await startRecording());
});

test('Stop turns the microphone off, and says that the disk is full', async () => {
  fillDisk(app.device);

  await press('Stop and draft');

  expect(await findWarning()).toBeOnTheScreen();
  expect(app.device.audio.isRecording()).toBe(false);
});

test('the recording is drafted once there is room again', async () => {
  const full = fillDisk(app.device);
  await press('Stop and draft');
  await findWarning();
  full.mockRestore();

  await press('Stop and draft');

  expect(await findDraft()).toBeOnTheScreen();
});

test('an upload goes on when the disk fills', async () => {
  app.faults.script({ method: 'POST', path: '/media', answer: 'hold' });
  await press('Stop and draft');
  await waitForRequest(app, 'POST', '/media');

  fillDisk(app.device);
  app.faults.release();

  expect(await findDraft()).toBeOnTheScreen();
});

test('Discard deletes the audio from a full disk', async () => {
  fillDisk(app.device);

  await press('Discard');
  await press('Discard recording');

  await screen.findByText('Recording discarded');
  expect(audioOn(app)).toEqual([]);
});

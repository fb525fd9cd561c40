import { screen, waitFor } from '@testing-library/react-native';
import { create } from '../../dev/testing/records';
import { sitAsHost } from '../../dev/testing/video';
import { startRecording } from '../scribe/support';
import { press } from '../support';
import { afterThisTest } from '../support/cleanUp';
import { joinRoom, openCameraCheck } from './support';

const joinButton = () => screen.getByRole('button', { name: 'Join visit' });
const onPhoneWith = settings => ({
  prepare: video => Object.assign(video.hardware, settings),
});

test('frees the camera from the preview before the call takes it', async () => {
  const { video } = await openCameraCheck();
  await waitFor(() => expect(video.hardware.previewHoldsCamera).toBe(true));
  await press('Join visit');
  expect(await screen.findByLabelText('Your own picture')).toBeOnTheScreen();
});

test('joins muted and unseen when both were switched off first', async () => {
  const { video } = await openCameraCheck();
  await press('Microphone');
  await press('Camera');
  await press('Join visit');
  await screen.findByText('Nobody is waiting yet');
  expect(video.provider.current()).toMatchObject({
    microphoneOn: false,
    cameraOn: false,
  });
});

test('explains a denied microphone and leads to Settings', async () => {
  const { app } = await openCameraCheck(
    onPhoneWith({ microphoneAllowed: false }),
  );
  await screen.findByText('Chicory needs the microphone');
  await press('Open settings');
  expect(app.device.links.opened).toEqual(['app-settings']);
  expect(joinButton()).toBeDisabled();
});

test('notices a microphone that was allowed in Settings', async () => {
  const { app, video } = await openCameraCheck(
    onPhoneWith({ microphoneAllowed: false }),
  );
  await screen.findByText('Chicory needs the microphone');
  video.hardware.microphoneAllowed = true;
  await app.stepAway(0);
  await waitFor(() => expect(joinButton()).toBeEnabled());
});

test('joins with sound only when the camera is denied', async () => {
  const { video } = await openCameraCheck(
    onPhoneWith({ cameraAllowed: false }),
  );
  await screen.findByText('Chicory cannot use the camera');
  await press('Join visit');
  await screen.findByText('Nobody is waiting yet');
  expect(video.provider.current()).toMatchObject({
    hasCamera: false,
    microphoneOn: true,
  });
});

test('says so, and holds nothing, when another app has the camera', async () => {
  const { video } = await openCameraCheck(
    onPhoneWith({ usedByAnotherApp: true }),
  );
  await press('Join visit');
  await screen.findByText(/The camera or microphone did not start/);
  expect(video.hardware.inCallMode).toBe(false);
});

test('does not join while the scribe has the microphone', async () => {
  const { app, author, client } = await startRecording();
  const room = await create(author, '/video-rooms', { clientId: client.id });
  await app.goTo('VideoRoom', { roomId: room.id });
  await screen.findByText('A scribe recording is open');
  expect(joinButton()).toBeDisabled();
});

test('does not join a second room during a call', async () => {
  const { app, member, client } = await joinRoom();
  const other = await create(member, '/video-rooms', { clientId: client.id });
  await app.goTo('VideoRoom', { roomId: other.id });
  await screen.findByText('You are in another video visit');
  expect(joinButton()).toBeDisabled();
});

test('says when a colleague is already holding the visit', async () => {
  const session = await openCameraCheck();
  const admin = await sitAsHost({
    ...session,
    member: await session.practice.addMember('admin'),
  });
  afterThisTest(() => admin.socket.close());
  await press('Join visit');
  expect(
    await screen.findByText('A colleague is holding this visit'),
  ).toBeOnTheScreen();
});

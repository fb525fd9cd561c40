import { act, screen, waitFor } from '@testing-library/react-native';
import { press } from '../support';
import { clientArrives, joinRoom, startCall } from './support';

const blurSwitch = () =>
  screen.queryByRole('switch', { name: 'Background blur' });

test('connects to a waiting client only after Admit', async () => {
  const { room, video } = await joinRoom();
  await clientArrives(room);
  await screen.findByText('Your client is here');
  expect(video.provider.current().connected).toBe(false);

  await press('Admit');

  await waitFor(() => expect(video.provider.current().connected).toBe(true));
});

test('times the visit from Admit', async () => {
  const { app } = await startCall();
  await app.stepAway(2);
  expect(
    await screen.findByRole('timer', { name: /^0?2:\d\d$/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['Microphone', { microphoneOn: false }],
  ['Camera', { cameraOn: false }],
  ['Flip camera', { frontCamera: false }],
])('passes a press of %s to the provider', async (control, outcome) => {
  const { video } = await joinRoom();
  await press(control);
  expect(video.provider.current()).toMatchObject(outcome);
});

test('moves the sound to the earpiece', async () => {
  const { video } = await joinRoom();
  await press('Speaker');
  expect(video.hardware.speakerOn).toBe(false);
});

test('shows blur as on once the provider blurs', async () => {
  const { video } = await joinRoom();
  await press('Background blur');
  await waitFor(() => expect(blurSwitch()).toBeChecked());
  expect(video.provider.current().blurOn).toBe(true);
});

test('leaves blur showing as off when it fails to start', async () => {
  const { video } = await joinRoom();
  video.hardware.blurWorks = false;
  await press('Background blur');
  await screen.findByText(/Background blur did not change/);
  expect(blurSwitch()).not.toBeChecked();
});

test('offers no blur with a provider that has none', async () => {
  await joinRoom({
    prepare: video => Object.assign(video.provider, { canBlur: false }),
  });
  expect(blurSwitch()).toBeNull();
});

test('says when the client’s camera is off', async () => {
  const { video } = await startCall();
  await act(async () => video.provider.pretend({ remoteCameraOn: false }));
  expect(screen.getByText('Their camera is off')).toBeOnTheScreen();
});

test('dials the emergency contact from the call', async () => {
  const { app } = await joinRoom({
    client: { emergencyContact: 'Luc Côté (brother), 647 555 0199' },
  });
  await press('Phone and emergency contact');
  await press(/^Emergency contact, Luc Côté/);
  expect(app.device.links.opened).toEqual(['tel:6475550199']);
});

test('shows the client’s phone with no network', async () => {
  const { app } = await joinRoom({ client: { phone: '(416) 555-0142' } });
  await app.goOffline();
  await press('Phone and emergency contact');
  expect(await screen.findByText('(416) 555-0142')).toBeOnTheScreen();
});

test('reconnects a client who drops, with no second Admit', async () => {
  const { room, guest, video } = await startCall();
  guest.socket.close();
  await screen.findByText('Your client has left');
  await clientArrives(room, { id: guest.id });
  await waitFor(() => expect(video.provider.current().connected).toBe(true));
});

test('rejoins by itself after the phone loses its signal', async () => {
  const { app, video } = await startCall();
  await app.goOffline();
  await screen.findByText('Reconnecting…');
  await app.goOnline();
  await waitFor(() => expect(video.provider.current().connected).toBe(true));
});

test('keeps the sound, and rests the camera, in the background', async () => {
  const { app, video } = await startCall();
  await act(async () => app.device.appState.set('background'));
  expect(video.provider.current()).toMatchObject({
    connected: true,
    microphoneOn: true,
    cameraOn: false,
  });
  expect(video.hardware.inCallMode).toBe(true);
});

test('wakes the camera on return from the background', async () => {
  const { app, video } = await joinRoom();
  await app.stepAway(0);
  expect(video.provider.current().cameraOn).toBe(true);
});

test('leaves off a camera that was off before the background', async () => {
  const { app, video } = await joinRoom();
  await press('Camera');
  await app.stepAway(0);
  expect(video.provider.current().cameraOn).toBe(false);
});

test('goes on behind other screens, with a bar that leads back', async () => {
  const { video } = await startCall();
  await press('Minimize the call');
  await press(/Return to the call/);
  await screen.findByRole('button', { name: 'End' });
  expect(video.provider.current().connected).toBe(true);
});

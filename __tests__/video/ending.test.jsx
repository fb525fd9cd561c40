import { act, screen } from '@testing-library/react-native';
import { reloadRoom } from '../../dev/testing/video';
import { press } from '../support';
import { endCall, joinRoom, startCall } from './support';

test('tells the client that the visit has ended', async () => {
  const { guest } = await startCall();
  await endCall();
  expect(await guest.until(seat => seat.dismissal)).toBe('ended');
});

test('frees the camera and microphone at End', async () => {
  const { video } = await startCall();
  await endCall();
  expect(video.provider.current()).toBeNull();
  expect(video.hardware).toMatchObject({
    inCallMode: false,
    previewHoldsCamera: false,
  });
});

test('offers only Write note to a member without the scribe', async () => {
  await startCall();
  await endCall();
  expect(screen.getByRole('button', { name: 'Write note' })).toBeOnTheScreen();
  expect(screen.queryByText('Record a spoken summary')).toBeNull();
});

test('opens a new note from Write note', async () => {
  await startCall();
  await endCall();
  await press('Write note');
  expect(await screen.findByText('New note')).toBeOnTheScreen();
});

test('keeps the room live when the host only leaves', async () => {
  const session = await startCall();
  await press('End');
  await press('Leave, keep the room open');
  await screen.findByRole('button', { name: 'Join visit' });
  expect((await reloadRoom(session)).status).toBe('live');
});

test('frees the camera and microphone when the visit is ended elsewhere', async () => {
  const { member, room, video } = await startCall();
  await member.post(`/video-rooms/${room.id}/end`);
  await screen.findByText('The visit has ended');
  expect(video.provider.current()).toBeNull();
});

test('hangs up at sign-out', async () => {
  const { app, video } = await joinRoom();
  await act(() => app.services.session.signOut({ voluntary: false }));
  expect(video.provider.current()).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { sitAsGuest } from '../../dev/testing/seats';
import { createQuickSession } from '../../dev/testing/video';
import { apiUrl, openApp, press } from '../support';
import { afterThisTest } from '../support/cleanUp';

export async function clientArrives(room, options) {
  const guest = await sitAsGuest(room, options);
  afterThisTest(() => guest.socket.close());
  return guest;
}

/** The camera check of a new quick session. `prepare` steers the video stand-in. */
export async function openCameraCheck({ prepare, ...details } = {}) {
  const session = await createQuickSession(apiUrl, details);
  const app = await openApp(session.member, {
    route: 'VideoRoom',
    params: { roomId: session.room.id },
    prepare: device => prepare?.(device.video),
  });
  return { ...session, app, video: app.device.video };
}

export async function joinRoom(options) {
  const session = await openCameraCheck(options);
  await press('Join visit');
  await screen.findByText('Nobody is waiting yet');
  return session;
}

export async function startCall(options) {
  const session = await joinRoom(options);
  const guest = await clientArrives(session.room);
  await press('Admit');
  await screen.findByRole('timer');
  return { ...session, guest };
}

export async function endCall() {
  await press('End');
  await press('End visit');
  await screen.findByText('The visit has ended');
}

import enterRoom from '@chicory/domain/call/enterRoom';
import { io } from 'socket.io-client';
import createState from '../../utils/createState';

const GONE_FOR_GOOD = ['refused', 'notFound', 'forbidden'];

const NO_CALL = {
  roomId: null,
  // Kept here so that the call's screen needs no request, and works with no network.
  room: null,
  joined: false,
  online: false,
  paired: false,
  waiting: [],
  startedAt: null,
  speakerOn: true,
  localStream: null,
};

const MEDIA_FAILURE = {
  kind: 'device',
  message:
    'The camera or microphone did not start. Close other apps that use them, and try again.',
};

/** The one video call of this phone. It goes on whichever screen is showing. */
export default function createCalls({
  device,
  apiUrl,
  http,
  session,
  crashes,
}) {
  const { provider, callMode } = device.video;
  // `lastExit` is {roomId, reason}: 'left', or why the server dismissed us.
  const state = createState({ ...NO_CALL, lastExit: null });
  let media = null;
  let seat = null;
  let cameraIsResting = false;

  async function fetchToken(roomId) {
    try {
      const { data } = await http.post(`/video-rooms/${roomId}/token`, {});
      return data.token;
    } catch (failure) {
      if (GONE_FOR_GOOD.includes(failure.kind)) {
        return null;
      }
      throw failure;
    }
  }

  async function join(room, { withCamera, cameraOn, microphoneOn }) {
    state.set({ roomId: room.id, room, lastExit: null });
    try {
      await callMode.start();
      media = await provider.open({ withCamera, onChange: state.set });
    } catch (error) {
      crashes.report('call_media_failed', error);
      await leave();
      throw MEDIA_FAILURE;
    }
    if (state.get().roomId === null) {
      // Signed out while the camera was starting.
      releaseMedia();
      return;
    }
    media.setMicrophone(microphoneOn);
    if (state.get().hasCamera) {
      media.setCamera(cameraOn);
    }
    seat = enterRoom({
      io,
      serverUrl: apiUrl,
      fetchToken: () => fetchToken(room.id),
      media,
      onChange: state.set,
      onDismissed: leave,
    });
    state.set({ joined: true });
  }

  function releaseMedia() {
    media?.close();
    media = null;
    cameraIsResting = false;
  }

  async function leave(reason = 'left') {
    const { roomId } = state.get();
    if (roomId === null) {
      return;
    }
    seat?.leave();
    seat = null;
    releaseMedia();
    const stopping = callMode.stop();
    state.set({ ...NO_CALL, lastExit: { roomId, reason } });
    await stopping;
  }

  /** Both systems take the camera from a background app, which would freeze the client's picture. */
  function restCameraInBackground(appState) {
    if (appState === 'background' && media && state.get().cameraOn) {
      cameraIsResting = true;
      media.setCamera(false);
    } else if (appState === 'active' && cameraIsResting) {
      cameraIsResting = false;
      media.setCamera(true);
    }
  }

  return {
    state,
    canBlur: provider.canBlur,
    join,
    leave,
    admit: guestId => seat.admit(guestId),
    setCamera: on => media.setCamera(on),
    setMicrophone: on => media.setMicrophone(on),
    flipCamera: () => media.setFrontCamera(!state.get().frontCamera),
    setBlur: on => media.setBlur(on),
    setSpeaker(speakerOn) {
      callMode.setSpeaker(speakerOn);
      state.set({ speakerOn });
    },
    start() {
      const stops = [
        device.appState.subscribe(restCameraInBackground),
        session.whileSignedIn(() => leave),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}

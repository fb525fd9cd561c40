import enterRoom from '@chicory/domain/call/enterRoom';
import { io } from 'socket.io-client';
import createState from '../../utils/createState';
import { isTemporary } from '../core/failures';

const NO_CALL = {
  roomId: null,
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
  let room = null;
  let cameraIsResting = false;

  async function fetchToken(roomId) {
    try {
      const { data } = await http.post(`/video-rooms/${roomId}/token`);
      return data.token;
    } catch (failure) {
      if (isTemporary(failure)) {
        throw failure;
      }
      return null;
    }
  }

  async function join(roomId, { withCamera, cameraOn, microphoneOn }) {
    state.set({ roomId, lastExit: null });
    try {
      await callMode.start();
      media = await provider.open({ withCamera, onChange: state.set });
    } catch (error) {
      crashes.report('call_media_failed', error);
      await leave();
      throw MEDIA_FAILURE;
    }
    media.setMicrophone(microphoneOn);
    if (state.get().hasCamera) {
      media.setCamera(cameraOn);
    }
    room = enterRoom({
      io,
      serverUrl: apiUrl,
      fetchToken: () => fetchToken(roomId),
      media,
      onChange: state.set,
      onDismissed: leave,
    });
    state.set({ joined: true });
  }

  async function leave(reason = 'left') {
    const { roomId } = state.get();
    if (roomId === null) {
      return;
    }
    room?.leave();
    media?.close();
    room = null;
    media = null;
    cameraIsResting = false;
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
    admit: guestId => room.admit(guestId),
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

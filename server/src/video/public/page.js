import createWebRtcProvider from '/call/shared/createWebRtcProvider.js';
import enterRoom from '/call/shared/enterRoom.js';
import { io } from '/socket.io/socket.io.esm.min.js';
import keepScreenAwake from './keepScreenAwake.js';
import { element, render } from './render.js';
import watchLevel from './watchLevel.js';

const provider = createWebRtcProvider({
  RTCPeerConnection,
  mediaDevices: navigator.mediaDevices,
  releaseStream: stream => stream.getTracks().forEach(track => track.stop()),
});

const state = { cameraOn: false, microphoneOn: false, remoteStream: null };
let media = null;
let room = null;
let stopWatchingLevel = null;
let letScreenSleep = null;

function update(changes) {
  render(Object.assign(state, changes));
}

/** Lasts as long as the tab, so a client who reloads need not be admitted again. */
function guestId() {
  const key = `guest:${location.pathname}`;
  if (!sessionStorage.getItem(key)) {
    sessionStorage.setItem(key, crypto.randomUUID());
  }
  return sessionStorage.getItem(key);
}

async function fetchToken() {
  const reply = await fetch(`${location.pathname}/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ guestId: guestId() }),
  });
  if (reply.status === 404) {
    return null;
  }
  if (!reply.ok) {
    throw new Error(`The server answered ${reply.status}.`);
  }
  return (await reply.json()).token;
}

async function checkCamera() {
  update({ phase: 'asking' });
  const open = withCamera => provider.open({ withCamera, onChange: update });
  try {
    media = await open(true).catch(() => open(false));
  } catch (error) {
    const blocked = error.name === 'NotAllowedError';
    update({ phase: blocked ? 'blocked' : 'unavailable' });
    return;
  }
  stopWatchingLevel = watchLevel(state.localStream, level => {
    element('level').value = level;
  });
  update({ phase: 'checking' });
}

function join() {
  stopWatchingLevel();
  letScreenSleep = keepScreenAwake();
  update({ phase: 'inRoom', online: false, admitted: false });
  room = enterRoom({
    io,
    serverUrl: location.origin,
    fetchToken,
    media,
    onChange: update,
    onDismissed: leave,
  });
}

function leave(phase) {
  room.leave();
  media.close();
  letScreenSleep();
  update({ phase });
  element('title').focus();
}

function onClick(id, handler) {
  element(id).addEventListener('click', handler);
}

onClick('action', () => {
  element('title').focus();
  if (state.phase === 'checking') {
    join();
  } else {
    checkCamera();
  }
});
onClick('microphone', () => media.setMicrophone(!state.microphoneOn));
onClick('camera', () => media.setCamera(!state.cameraOn));
onClick('leave', () => leave('left'));

checkCamera();
// Keeps the timer moving.
setInterval(() => render(state), 1000);

import stepOf from './steps.js';

export const element = id => document.getElementById(id);

function show(id, visible) {
  element(id).hidden = !visible;
}

// Writing the same words again would make a screen reader repeat them.
function write(id, text) {
  if (element(id).textContent !== text) {
    element(id).textContent = text;
  }
}

// Setting the same stream again would restart it with a flicker.
function play(id, stream) {
  if (element(id).srcObject !== stream) {
    element(id).srcObject = stream;
  }
}

function timeSince(startedAt) {
  const clock = new Date(Date.now() - startedAt).toISOString().slice(11, 19);
  return clock.replace(/^(00:)?0?/, '');
}

export function render(state) {
  const step = stepOf(state);
  const inRoom = state.phase === 'inRoom';
  const hasMedia = inRoom || state.phase === 'checking';
  const admitted = inRoom && state.admitted;
  const talking = admitted && state.connected;

  document.body.classList.toggle('admitted', admitted);
  write('title', step.title);
  write('message', step.message);
  write('action', step.action ?? '');
  show('action', step.action);
  show('level-row', state.phase === 'checking');
  show('privacy', hasMedia && !admitted);

  show('stage', hasMedia);
  play('self', hasMedia ? state.localStream : null);
  show('self', state.cameraOn);
  show('camera-off', !state.cameraOn);
  element('camera').disabled = !state.hasCamera;
  element('camera').setAttribute('aria-checked', state.cameraOn);
  element('microphone').setAttribute('aria-checked', state.microphoneOn);
  show('leave', inRoom);

  play('remote', state.remoteStream);
  show('remote', talking);
  element('remote').classList.toggle('sound-only', !state.remoteCameraOn);
  show('plate', talking);
  show('remote-muted', !state.remoteMicrophoneOn);
  write('timer', talking ? timeSince(state.startedAt) : '');
}

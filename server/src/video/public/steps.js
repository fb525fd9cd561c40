/** What the page says at each step. `action` names its one main button. */
const STEPS = {
  asking: {
    title: 'Your video visit',
    message: 'Allow the camera and microphone when your browser asks.',
  },
  blocked: {
    title: 'Allow your microphone',
    message:
      'Your browser has blocked the camera and microphone for this page. Allow them in the site settings, beside the address, and try again.',
    action: 'Try again',
  },
  unavailable: {
    title: 'Your microphone did not start',
    message:
      'Check that one is connected, close other apps that may be using it, and try again.',
    action: 'Try again',
  },
  checking: {
    title: 'Your video visit',
    message: 'Check your picture, and say a few words to test the microphone.',
    action: 'Join the waiting room',
  },
  checkingWithoutCamera: {
    title: 'Your video visit',
    message:
      'Your camera is blocked or in use. You can join with sound only, or allow the camera and reload this page.',
    action: 'Join the waiting room',
  },
  entering: {
    title: 'Connecting…',
    message: 'If this takes long, check your internet connection.',
  },
  waiting: {
    title: 'You’re in the waiting room',
    message: 'Your practitioner will let you in. Please keep this page open.',
  },
  hostAway: {
    title: 'Waiting for your practitioner',
    message: 'Stay on this page. The visit continues when they are back.',
  },
  soundOnly: {
    title: 'Your visit is under way',
    message: 'Your practitioner’s camera is off.',
  },
  talking: { title: 'Your visit is under way', message: '' },
  left: {
    title: 'You left the visit',
    message: 'Your camera and microphone are off.',
    action: 'Rejoin',
  },
  replaced: {
    title: 'The visit moved to another tab',
    message: 'You can close this one.',
    action: 'Continue here',
  },
  full: {
    title: 'The waiting room is full',
    message: 'Close this link on your other tabs and devices, and try again.',
    action: 'Try again',
  },
  ended: {
    title: 'Your visit has ended',
    message: 'Your camera and microphone are off. You can close this page.',
  },
};

function stepInRoom({ online, admitted, paired, connected, remoteCameraOn }) {
  if (!online) {
    return STEPS.entering;
  }
  if (!paired) {
    return admitted ? STEPS.hostAway : STEPS.waiting;
  }
  if (!connected) {
    return STEPS.entering;
  }
  return remoteCameraOn ? STEPS.talking : STEPS.soundOnly;
}

export default function stepOf(state) {
  if (state.phase === 'inRoom') {
    return stepInRoom(state);
  }
  if (state.phase === 'checking' && !state.hasCamera) {
    return STEPS.checkingWithoutCamera;
  }
  return STEPS[state.phase];
}

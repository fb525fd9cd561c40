import { isFull } from '@chicory/domain/recording';
import { Notice } from '../../../components/common';

const FULL = {
  title: 'Recording reached its limit',
  message: 'All of it is saved and ready to draft.',
};

const EMPTY = {
  title: 'Nothing was recorded',
  message: 'Resume to try again.',
};

const CAUSES = {
  interrupted: {
    title: 'Recording was interrupted',
    message:
      'A call or another app took the microphone. Earlier audio is saved.',
  },
  stoppedOutside: {
    title: 'Stopped from outside Chicory',
    message: 'The audio so far is saved.',
  },
  appClosed: {
    title: 'Chicory closed while recording',
    message: 'The audio up to then is saved.',
  },
  signedOut: {
    title: 'You were signed out while recording',
    message: 'The audio up to then is saved.',
  },
  notStarted: {
    tone: 'red',
    title: 'The microphone did not start',
    message: 'End any call, check that the phone has free space, then resume.',
  },
};

function wordingOf(recording) {
  const { parts, pauseCause } = recording;
  if (isFull(recording)) {
    return FULL;
  }
  return parts.length === 0 && pauseCause !== 'notStarted'
    ? EMPTY
    : CAUSES[pauseCause];
}

/** Why the microphone is off, unless the user turned it off. */
export default function PauseNotice({ recording }) {
  const wording = wordingOf(recording);
  return wording ? <Notice tone="amber" {...wording} /> : null;
}

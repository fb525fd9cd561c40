import { Notice, PermissionNotice } from '../../components/common';

const BLOCKS = {
  call: 'Leave the video visit before recording.',
  noScribe: 'The scribe is not turned on for you.',
};

const DENIALS = {
  microphone: {
    title: 'Chicory cannot use the microphone',
    message:
      'The scribe needs it to hear you. Allow it in Settings, then try again.',
  },
  notifications: {
    title: 'Notifications are off',
    message:
      'This phone records only while it can show a notification. Allow them in Settings, then try again.',
  },
};

export default function ObstacleNotice({ obstacle }) {
  return DENIALS[obstacle] ? (
    <PermissionNotice {...DENIALS[obstacle]} />
  ) : (
    <Notice tone="amber" message={BLOCKS[obstacle]} />
  );
}

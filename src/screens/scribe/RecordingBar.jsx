import { useSyncExternalStore } from 'react';
import useOnline from '../../hooks/useOnline';
import useServices from '../../hooks/useServices';
import navigationRef from '../../navigation/navigationRef';
import ReturnBar from '../../navigation/ReturnBar';
import { colors, tones } from '../../theme';
import RecordedTime from './RecordedTime';
import useOfferedRecording from './useOfferedRecording';
import { useIsNearLimit, useMeter, useRecordings } from './useRecordings';

const { amber, blue, grey, red } = tones;

const LOOKS = {
  live: { words: 'Recording', icon: 'microphone', tone: red },
  nearLimit: { words: 'Recording stops soon', icon: 'timer-sand', tone: red },
  dead: { words: 'Microphone hears nothing', icon: 'alert', tone: red },
  paused: { words: 'Recording paused', icon: 'pause', tone: grey },
  halted: { words: 'Recording stopped', icon: 'microphone-off', tone: amber },
  sending: { words: 'Sending recording', icon: 'cloud-upload', tone: blue },
  waiting: { words: 'Recording waiting to send', icon: 'clock', tone: grey },
  refused: { words: 'Recording not sent', icon: 'alert', tone: amber },
};

function useLook({ status, openFile, pauseCause, kind }) {
  const online = useOnline();
  const isDead = useMeter(meter => meter.isDead);
  const isNearLimit = useIsNearLimit({ openFile, kind });

  if (status === 'refused') {
    return LOOKS.refused;
  }
  if (status === 'sending') {
    return online ? LOOKS.sending : LOOKS.waiting;
  }
  if (!openFile) {
    return pauseCause ? LOOKS.halted : LOOKS.paused;
  }
  if (isDead) {
    return LOOKS.dead;
  }
  return isNearLimit ? LOOKS.nearLimit : LOOKS.live;
}

const watchRoute = listener => navigationRef.addListener('state', listener);
const readShownJobId = () =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.params?.jobId;

/** The way back to a recording that the server does not have yet. */
export default function RecordingBar() {
  const shownJobId = useSyncExternalStore(watchRoute, readShownJobId);
  const recording = useRecordings().find(({ key }) => key !== shownJobId);
  useOfferedRecording();

  return recording ? <Bar recording={recording} /> : null;
}

function Bar({ recording }) {
  const { offer } = useServices().recording;
  const { words, icon, tone } = useLook(recording);

  return (
    <ReturnBar
      icons={[icon]}
      words={words}
      destination="the recording"
      color={tone.text}
      onPress={() => offer(recording.key)}
    >
      <RecordedTime
        recording={recording}
        variant="label"
        color={colors.onBrand}
      />
    </ReturnBar>
  );
}

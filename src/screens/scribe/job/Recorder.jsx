import { isFull } from '@chicory/domain/recording';
import { StyleSheet } from 'react-native';
import { Button, StackingRow } from '../../../components/common';
import useServices from '../../../hooks/useServices';
import ObstacleNotice from '../ObstacleNotice';
import useMicrophoneAccess from '../useMicrophoneAccess';
import JobFrame from './JobFrame';
import LiveNotice from './LiveNotice';
import PauseNotice from './PauseNotice';
import TimerDial from './TimerDial';

export default function Recorder({ recording }) {
  const { pause, resume, stop, discard } = useServices().recording;
  const access = useMicrophoneAccess();
  const isLive = Boolean(recording.openFile);
  const canResume = !isLive && !isFull(recording);

  async function askAndResume() {
    if (await access.ask()) {
      await resume();
    }
  }

  const controls = (
    <StackingRow gap="sm">
      {isLive && (
        <Button
          label="Pause"
          icon="pause"
          variant="outlined"
          style={styles.pause}
          onPress={pause}
        />
      )}
      {canResume && (
        <Button
          label="Resume"
          icon="microphone"
          variant="outlined"
          disabled={access.isBlocked}
          style={styles.pause}
          onPress={askAndResume}
        />
      )}
      <Button
        label={isLive || canResume ? 'Stop and draft' : 'Draft the note'}
        icon={isLive || canResume ? 'stop' : 'creation'}
        disabled={!isLive && recording.parts.length === 0}
        style={styles.stop}
        onPress={stop}
      />
    </StackingRow>
  );

  return (
    <JobFrame
      subject={recording}
      footer={controls}
      onDiscard={() => discard(recording.key)}
    >
      {canResume && access.obstacle && (
        <ObstacleNotice obstacle={access.obstacle} />
      )}
      {isLive ? (
        <LiveNotice recording={recording} />
      ) : (
        <PauseNotice recording={recording} />
      )}
      <TimerDial recording={recording} />
    </JobFrame>
  );
}

const styles = StyleSheet.create({
  // Wide enough that Pause and Resume take the same room.
  pause: { minWidth: 132 },
  stop: { flexGrow: 1 },
});

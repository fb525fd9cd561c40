import { savedSeconds } from '@chicory/domain/recording';
import useOnline from '../../../hooks/useOnline';
import useServices from '../../../hooks/useServices';
import { useUploadProgress } from '../useRecordings';
import JobFailure from './JobFailure';
import JobProgress from './JobProgress';

export default function Uploading({ recording }) {
  const { discard, retry } = useServices().recording;
  const online = useOnline();
  const progress = useUploadProgress(recording);
  const frame = { subject: recording, onDiscard: () => discard(recording.key) };

  if (recording.status === 'refused') {
    return (
      <JobFailure
        {...frame}
        title="The recording was not sent"
        reason={recording.refusal}
        onRetry={() => retry(recording.key)}
      />
    );
  }
  return (
    <JobProgress
      {...frame}
      stage="uploading"
      progress={progress}
      durationSec={savedSeconds(recording)}
      hint={
        online
          ? 'You can leave this screen. The audio is sent while Chicory is open.'
          : 'The audio is saved on this phone, and is sent when you are back online.'
      }
    />
  );
}

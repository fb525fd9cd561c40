import Drafting from './job/Drafting';
import Recorder from './job/Recorder';
import Uploading from './job/Uploading';
import { useRecordings } from './useRecordings';

/** One recording, from its first second until its draft opens. */
export default function ScribeJobScreen({ route }) {
  const { jobId } = route.params;
  const recording = useRecordings().find(({ key }) => key === jobId);

  if (!recording) {
    return <Drafting key={jobId} jobId={jobId} />;
  }
  return recording.status === 'open' ? (
    <Recorder recording={recording} />
  ) : (
    <Uploading recording={recording} />
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { EmptyState, QueryView, Screen } from '../../../components/common';
import useServices from '../../../hooks/useServices';
import useServiceState from '../../../hooks/useServiceState';
import {
  useGetScribeJobQuery,
  useRetryScribeJobMutation,
} from '../../../store/scribeApi';
import JobFailure from './JobFailure';
import JobProgress from './JobProgress';

const POLL_MS = 3_000;
/** A socket can seem connected for a while after it has died. */
const POLL_BESIDE_SOCKET_MS = 20_000;

/** Follows a job while its screen is in front, and opens the draft once it is ready. */
function useJobUntilReady(jobId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { connected } = useServiceState(useServices().socket);
  const pollMs = connected ? POLL_BESIDE_SOCKET_MS : POLL_MS;
  const query = useGetScribeJobQuery(jobId, {
    pollingInterval: isFocused ? pollMs : 0,
    refetchOnMountOrArgChange: true,
  });
  const noteId = query.data?.state === 'ready' ? query.data.noteId : null;

  useEffect(() => {
    if (noteId && isFocused) {
      navigation.replace('Note', { noteId });
    }
  }, [noteId, isFocused, navigation]);

  return query;
}

export default function Drafting({ jobId }) {
  const { recording } = useServices();
  const query = useJobUntilReady(jobId);
  const [retry] = useRetryScribeJobMutation();
  const job = query.data;
  const frame = { subject: job, onDiscard: () => recording.discardJob(job) };

  if (query.error?.kind === 'notFound') {
    return (
      <Screen title="Scribe">
        <EmptyState
          icon="microphone-off"
          title="This recording is gone"
          message="It was discarded, along with its audio."
        />
      </Screen>
    );
  }
  if (!job || query.error?.kind === 'forbidden') {
    return (
      <Screen title="Scribe">
        <QueryView query={query} />
      </Screen>
    );
  }
  if (job.state === 'failed') {
    return (
      <JobFailure
        {...frame}
        title="No draft was made"
        reason={job.error}
        onRetry={() => retry(jobId).unwrap()}
      />
    );
  }
  return (
    <JobProgress
      {...frame}
      stage={job.stage}
      progress={job.progress / 100}
      durationSec={job.durationSec}
      hint="You can leave, or close Chicory. The draft will wait among your unsigned notes."
    />
  );
}

import { audioKeysOf, savedSeconds } from '@chicory/domain/recording';
import { RECORDING_WARNING_SEC } from '@chicory/domain/scribe';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';

const BY_URGENCY = ['open', 'refused', 'sending'];

/** The recordings that the server does not have yet, most urgent first. */
export function useRecordings() {
  return useServiceState(useServices().recording.kept, ({ byKey }) =>
    BY_URGENCY.flatMap(status =>
      Object.values(byKey).filter(recording => recording.status === status),
    ),
  );
}

export function useMeter(select) {
  return useServiceState(useServices().recording.meter, select);
}

export function useRecordedSeconds(recording) {
  const liveSeconds = useMeter(meter => Math.floor(meter.seconds));
  return recording.openFile ? liveSeconds : savedSeconds(recording);
}

export function useIsNearLimit({ openFile, kind }) {
  const isNear = useMeter(
    ({ seconds }) => seconds >= RECORDING_WARNING_SEC[kind],
  );
  return Boolean(openFile) && isNear;
}

export function useUploadProgress(recording) {
  const { uploads } = useServices();
  return useServiceState(uploads, () =>
    uploads.progressOf(audioKeysOf(recording)),
  );
}

export function useIsOnCall() {
  return useServiceState(useServices().calls, call => call.roomId !== null);
}

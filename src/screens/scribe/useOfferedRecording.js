import { useEffect } from 'react';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import useSession from '../../hooks/useSession';
import navigationRef from '../../navigation/navigationRef';
import switchPractice from '../../navigation/switchPractice';
import { useRecordings } from './useRecordings';

/** Once unlocked, opens the recording that is on offer, in its own practice. */
export default function useOfferedRecording() {
  const { calls, lock, recording, session } = useServices();
  const { practice, memberships } = useSession();
  const locked = useServiceState(lock, state => state.locked);
  const offeredId = useServiceState(recording, state => state.offeredId);
  const practiceId = useRecordings().find(
    ({ key }) => key === offeredId,
  )?.practiceId;

  useEffect(() => {
    if (!practiceId || locked) {
      return;
    }
    const isMember = memberships.some(one => one.practice.id === practiceId);
    if (practiceId === practice.id || !isMember) {
      recording.offer(null);
      navigationRef.navigate('ScribeJob', { jobId: offeredId });
    } else if (!switchPractice({ calls, session }, practiceId)) {
      recording.offer(null);
    }
  }, [
    offeredId,
    practiceId,
    locked,
    practice.id,
    memberships,
    calls,
    recording,
    session,
  ]);
}

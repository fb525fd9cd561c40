import { cityOf } from '@chicory/domain/visitTimes';
import useNow from './useNow';
import usePracticeTime from './usePracticeTime';
import useSession from './useSession';

/** Words for a screen that shows times, when the phone's clock is not the practice's. */
export default function useZoneNote() {
  const { practice } = useSession();
  const time = usePracticeTime();
  const now = useNow();
  const differs = time.offsetAt(now) !== -now.getTimezoneOffset();
  return differs ? `Times are ${cityOf(practice.timezone)} time` : undefined;
}

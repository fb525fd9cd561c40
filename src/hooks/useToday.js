import useNow from './useNow';
import usePracticeTime from './usePracticeTime';

/** Today's date at the practice, whatever the phone's zone. */
export default function useToday() {
  return usePracticeTime().dateOf(useNow());
}

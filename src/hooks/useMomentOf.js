import usePracticeTime from './usePracticeTime';

/** Words an instant by the practice's clock, as in "Jan 6, 2027 at 10:20". */
export default function useMomentOf() {
  const time = usePracticeTime();
  return instant => time.format(instant, 'MMM D, YYYY [at] HH:mm');
}

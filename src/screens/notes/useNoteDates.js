import usePracticeTime from '../../hooks/usePracticeTime';

export default function useNoteDates() {
  const time = usePracticeTime();
  return {
    dayOf: note =>
      time.format(note.visitStart ?? note.createdAt, 'MMM D, YYYY'),
    momentOf: instant => time.format(instant, 'MMM D, YYYY [at] HH:mm'),
  };
}

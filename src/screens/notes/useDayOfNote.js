import usePracticeTime from '../../hooks/usePracticeTime';

export default function useDayOfNote() {
  const time = usePracticeTime();
  return note => time.format(note.visitStart ?? note.createdAt, 'MMM D, YYYY');
}

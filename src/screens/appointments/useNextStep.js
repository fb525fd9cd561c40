import useNow from '../../hooks/useNow';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import { useListNotesInfiniteQuery } from '../../store/notesApi';
import itemsOf from '../../utils/itemsOf';
import { nextStepOf } from './nextStep';

/** `nextStepOf`, which moves on to the invoice once a completed visit's note is signed. */
export default function useNextStep(appointment) {
  const { member } = useSession();
  const now = useNow();
  const time = usePracticeTime();
  const step = appointment && nextStepOf(appointment, { member, now, time });

  const owesNote = step === 'note' && appointment.status === 'completed';
  const { currentData: notes } = useListNotesInfiniteQuery(
    { appointmentId: appointment?.id },
    { skip: !owesNote },
  );
  const isSigned = itemsOf(notes).some(note => note.status === 'signed');
  return isSigned ? 'invoice' : step;
}

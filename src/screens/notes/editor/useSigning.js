import { useDispatch } from 'react-redux';
import useWrite from '../../../hooks/useWrite';
import { draftFinished } from '../../../store/notesApi';
import { useDrafts } from '../useDrafts';

export default function useSigning(noteId, reviewed) {
  const drafts = useDrafts();
  const dispatch = useDispatch();
  const { run, busy } = useWrite();

  async function sign() {
    // Taken before the prompt, so that text arriving under it is not signed unseen.
    const seen = drafts.get(noteId);
    const { ok } = await run(() => drafts.sign(seen, { reviewed }), {
      confirm: 'Sign this note',
      success: 'Note signed',
    });
    if (ok) {
      dispatch(draftFinished());
    }
  }

  return { sign, isSigning: busy };
}

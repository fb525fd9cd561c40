import { isSigned } from '@chicory/domain/noteDraft';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import useSession from '../../hooks/useSession';

export function useDrafts() {
  return useServices().drafts;
}

export function useDraftsState(selector) {
  return useServiceState(useDrafts(), selector);
}

/** Watches part of a draft. Select no text, or every keystroke renders the caller. */
export function useDraft(noteId, selector) {
  return useDraftsState(({ byId }) => byId[noteId] && selector(byId[noteId]));
}

/** The notes that this phone holds a draft of, in this practice, newest first. */
export function useDraftNotes(matches) {
  const { practice } = useSession();
  return useDraftsState(({ byId }) =>
    Object.values(byId)
      .filter(draft => draft.practiceId === practice.id && matches(draft))
      .map(draft => draft.note)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
  );
}

export function useVisitDraftId(appointmentId) {
  const [note] = useDraftNotes(
    draft =>
      Boolean(appointmentId) &&
      draft.note.appointmentId === appointmentId &&
      !isSigned(draft),
  );
  return note?.id;
}

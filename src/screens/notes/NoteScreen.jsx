import { isSigned } from '@chicory/domain/noteDraft';
import { useEffect } from 'react';
import { Screen, SkeletonCards } from '../../components/common';
import NoteEditor from './editor/NoteEditor';
import NoteReader from './NoteReader';
import TemplatePicker from './TemplatePicker';
import { useDraft, useDraftsState, useVisitDraftId } from './useDrafts';

/** Opens `{noteId}`, or starts a note for `{clientId, appointmentId}`. */
export default function NoteScreen({ navigation, route }) {
  const { clientId, appointmentId } = route.params;
  const visitDraftId = useVisitDraftId(appointmentId);
  const noteId = route.params.noteId ?? visitDraftId;
  const loaded = useDraftsState(state => state.loaded);
  const isEditable = useDraft(noteId, draft => !isSigned(draft));

  // The screen stays on this note once it is signed, and so no longer a draft.
  useEffect(() => navigation.setParams({ noteId }), [navigation, noteId]);

  if (!loaded) {
    return (
      <Screen title="Note">
        <SkeletonCards />
      </Screen>
    );
  }
  if (!noteId) {
    return (
      <TemplatePicker
        clientId={clientId}
        appointmentId={appointmentId}
        onStart={id => navigation.setParams({ noteId: id })}
      />
    );
  }
  return isEditable ? (
    <NoteEditor key={noteId} noteId={noteId} />
  ) : (
    <NoteReader key={noteId} noteId={noteId} />
  );
}

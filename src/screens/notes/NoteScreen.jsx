import { isSigned } from '@chicory/domain/noteDraft';
import { useEffect } from 'react';
import { EmptyState, Screen, SkeletonCards } from '../../components/common';
import NoteEditor from './editor/NoteEditor';
import NoteReader from './NoteReader';
import TemplatePicker from './TemplatePicker';
import {
  useDraft,
  useDrafts,
  useDraftsState,
  useVisitDraftId,
} from './useDrafts';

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
    return <OpeningDrafts />;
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

function OpeningDrafts() {
  const drafts = useDrafts();
  const storageFailed = useDraftsState(state => state.storageFailed);

  return (
    <Screen title="Note">
      {storageFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          title="Your drafts did not open"
          message="This phone’s storage could not be read. Nothing has been deleted."
          action={{
            label: 'Try again',
            icon: 'refresh',
            onPress: drafts.catchUp,
          }}
        />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}

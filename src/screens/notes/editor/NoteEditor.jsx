import { findSection } from '@chicory/domain/noteBody';
import { useEffect, useState } from 'react';
import {
  Column,
  Notice,
  Row,
  Screen,
  StatusPill,
} from '../../../components/common';
import {
  useGetNoteQuery,
  useGetNoteTemplatesQuery,
} from '../../../store/notesApi';
import DeleteRecordingButton from '../../scribe/DeleteRecordingButton';
import RecordingGaps from '../../scribe/RecordingGaps';
import SaveStatus from '../SaveStatus';
import { useDraft, useDrafts } from '../useDrafts';
import useDayOfNote from '../useDayOfNote';
import DiscardDraftButton from './DiscardDraftButton';
import EarlierNotesSheet from './EarlierNotesSheet';
import FormatBar from './FormatBar';
import SectionEditor from './SectionEditor';
import SignBar from './SignBar';
import useBlurBeforeLeaving from './useBlurBeforeLeaving';
import useOutsideChangeToast from './useOutsideChangeToast';
import useReadThrough from './useReadThrough';
import useSigning from './useSigning';

export default function NoteEditor({ noteId }) {
  const drafts = useDrafts();
  const dayOf = useDayOfNote();
  const note = useDraft(noteId, draft => draft.note);
  const refusal = useDraft(noteId, draft => draft.refusal);
  const outsideChanges = useDraft(noteId, draft => draft.outsideChanges);
  const titles = useDraft(noteId, draft =>
    draft.sections.map(one => one.title),
  );
  const hints = useTemplateSections(note.templateId);
  const { isRead, scrollProps } = useReadThrough(outsideChanges);
  const { sign, isSigning } = useSigning(noteId, isRead);
  const [focused, setFocused] = useState(null);
  const [isBrowsing, setBrowsing] = useState(false);

  // The reply reaches the draft through the store, and the opening is audited.
  useGetNoteQuery(noteId, {
    skip: note.version === 0,
    refetchOnMountOrArgChange: true,
  });
  useOutsideChangeToast(outsideChanges, note.status);
  useBlurBeforeLeaving(focused);
  useEffect(() => () => drafts.leaveEditor(noteId), [drafts, noteId]);

  return (
    <Screen
      title={note.clientName}
      subtitle={`${note.templateName} · ${dayOf(note)}`}
      action={{
        label: 'Earlier notes',
        icon: 'history',
        onPress: () => setBrowsing(true),
      }}
      toolbar={
        <Row>
          <Column grow>
            <SaveStatus noteId={noteId} />
          </Column>
          <StatusPill status={note.status} />
        </Row>
      }
      scrollProps={scrollProps}
      footer={
        focused ? (
          <FormatBar {...focused} />
        ) : (
          <SignBar noteId={noteId} isRead={isRead} onSign={sign} />
        )
      }
    >
      {refusal && (
        <Notice tone="red" title="Not saved on the server" message={refusal} />
      )}
      {note.status === 'aiDraft' && (
        <Notice
          tone="violet"
          icon="creation-outline"
          title="AI draft – review"
          message="The scribe can mishear. Check every section before you sign."
        />
      )}
      {note.aiGenerated && <RecordingGaps noteId={noteId} />}
      {titles.map(title => (
        <SectionEditor
          key={title}
          noteId={noteId}
          title={title}
          hint={findSection(hints, title)?.hint}
          editable={!isSigning}
          hasEvidence={note.aiGenerated}
          setFocused={setFocused}
        />
      ))}
      {note.aiGenerated && (
        <DeleteRecordingButton note={note} disabled={isSigning} />
      )}
      <DiscardDraftButton note={note} disabled={isSigning} />
      <EarlierNotesSheet
        note={note}
        visible={isBrowsing}
        onClose={() => setBrowsing(false)}
      />
    </Screen>
  );
}

function useTemplateSections(templateId) {
  const { data: templates } = useGetNoteTemplatesQuery();
  return templates?.find(({ id }) => id === templateId)?.sections ?? [];
}

import { useNavigation } from '@react-navigation/native';
import { Button, Notice, QueryView, Screen } from '../../components/common';
import useSession from '../../hooks/useSession';
import { useGetNoteQuery } from '../../store/notesApi';
import DeleteRecordingButton from '../scribe/DeleteRecordingButton';
import NoteContent from './NoteContent';
import NoteHeading from './NoteHeading';
import UnsignedText from './UnsignedText';
import { useDraft } from './useDrafts';

/** A signed note, or a colleague's draft. */
export default function NoteReader({ noteId }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const hasUnsignedText = useDraft(noteId, () => true);
  const query = useGetNoteQuery(noteId, { refetchOnMountOrArgChange: true });

  // One's own draft is either on its way to the editor or out of date.
  const isOwnDraft = query.data?.authorId === member.id && !query.data.signedAt;
  const note = isOwnDraft ? undefined : query.data;

  return (
    <Screen
      title={query.data?.templateName ?? 'Note'}
      onRefresh={query.refetch}
      footer={
        note?.signedAt && (
          <Button
            label={hasUnsignedText ? 'Continue as an addendum' : 'Add addendum'}
            icon="text-box-plus-outline"
            needsNetwork
            onPress={() => navigation.navigate('Addendum', { noteId })}
          />
        )
      }
    >
      {hasUnsignedText && <UnsignedText noteId={noteId} />}
      <QueryView query={{ ...query, data: note, currentData: note }}>
        {() => (
          <>
            <NoteHeading note={note} />
            {!note.signedAt && (
              <Notice
                icon="lock-outline"
                message={`Only ${note.authorName} can edit or sign this draft.`}
              />
            )}
            <NoteContent note={note} />
            {note.aiGenerated && <DeleteRecordingButton note={note} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

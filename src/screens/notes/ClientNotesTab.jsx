import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Column,
  EmptyState,
  List,
  Notice,
} from '../../components/common';
import { useListNotesInfiniteQuery } from '../../store/notesApi';
import itemsOf from '../../utils/itemsOf';
import NoteCard from './NoteCard';
import { useDraftNotes } from './useDrafts';

export default function ClientNotesTab({ client, header }) {
  const navigation = useNavigation();
  const query = useListNotesInfiniteQuery({ clientId: client.id });
  const drafts = useDraftNotes(draft => draft.note.clientId === client.id);
  const others = itemsOf(query.currentData).filter(
    note => !drafts.some(draft => draft.id === note.id),
  );
  const notes = [...drafts, ...others];

  const writeNote = {
    label: 'Write note',
    icon: 'file-document-edit-outline',
    onPress: () => navigation.navigate('Note', { clientId: client.id }),
  };

  return (
    <List
      query={{ ...query, data: query.currentData }}
      items={notes}
      renderItem={({ item }) => <NoteCard note={item} />}
      header={
        <Column>
          {header}
          {(notes.length > 0 || query.isError) && (
            <Button variant="outlined" {...writeNote} />
          )}
          {drafts.length > 0 && query.isError && !query.currentData && (
            <Notice
              icon="cloud-off-outline"
              message="These are your drafts. Signed notes need a connection."
            />
          )}
        </Column>
      }
      empty={
        <EmptyState
          compact
          icon="file-document-outline"
          title="No notes yet"
          message="Notes appear here, with or without a visit."
          action={writeNote}
        />
      }
    />
  );
}

import { useState } from 'react';
import { EmptyState, List, Screen } from '../../components/common';
import { useRefreshDraftsQuery } from '../../store/notesApi';
import ClientPickerSheet from '../clients/ClientPickerSheet';
import NoteCard from './NoteCard';
import { useDraftNotes } from './useDrafts';

export default function UnsignedNotesScreen({ navigation }) {
  const notes = useDraftNotes(() => true);
  const query = useRefreshDraftsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [isPicking, setPicking] = useState(false);

  const writeNote = {
    label: 'Write note',
    icon: 'file-document-edit-outline',
    onPress: () => setPicking(true),
  };

  return (
    <Screen
      title="Unsigned notes"
      action={notes.length > 0 && writeNote}
      scroll={false}
    >
      <List
        query={query}
        items={notes}
        renderItem={({ item }) => <NoteCard note={item} showClient />}
        empty={
          <EmptyState
            icon="check-decagram-outline"
            title="All signed"
            message="Your drafts wait here until you sign them."
            action={writeNote}
          />
        }
      />
      <ClientPickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        onPick={client => navigation.navigate('Note', { clientId: client.id })}
      />
    </Screen>
  );
}

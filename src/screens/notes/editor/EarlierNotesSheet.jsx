import { useState } from 'react';
import {
  Column,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Sheet,
  Text,
} from '../../../components/common';
import {
  useGetNoteQuery,
  useListNotesInfiniteQuery,
} from '../../../store/notesApi';
import itemsOf from '../../../utils/itemsOf';
import NoteContent from '../NoteContent';
import useDayOfNote from '../useDayOfNote';

export default function EarlierNotesSheet({ note, visible, onClose }) {
  return (
    <Sheet visible={visible} title="Earlier notes" onClose={onClose}>
      <EarlierNotes current={note} />
    </Sheet>
  );
}

function EarlierNotes({ current }) {
  const query = useListNotesInfiniteQuery({ clientId: current.clientId });
  const notes = itemsOf(query.data).filter(note => note.id !== current.id);

  return (
    <QueryView query={query}>
      {() =>
        notes.length > 0 ? (
          <Pages notes={notes} onReachLast={query.fetchNextPage} />
        ) : (
          <EmptyState
            icon="history"
            title="No earlier notes"
            message={`This is the first note about ${current.clientName}.`}
          />
        )
      }
    </QueryView>
  );
}

function Pages({ notes, onReachLast }) {
  const dayOf = useDayOfNote();
  const [position, setPosition] = useState(0);
  const last = notes.length - 1;
  const note = notes[Math.min(position, last)];

  function showOlder() {
    setPosition(position + 1);
    if (position + 1 === last) {
      onReachLast();
    }
  }

  return (
    <>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label="Older note"
          variant="tinted"
          disabled={position >= last}
          onPress={showOlder}
        />
        <Column gap="none" grow>
          <Text variant="cardTitle" center>
            {dayOf(note)}
          </Text>
          <Text variant="supporting" center>
            {note.templateName} · {note.signedAt ? note.authorName : 'Unsigned'}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label="Newer note"
          variant="tinted"
          disabled={position === 0}
          onPress={() => setPosition(position - 1)}
        />
      </Row>
      <Page key={note.id} noteId={note.id} />
    </>
  );
}

function Page({ noteId }) {
  return (
    <QueryView query={useGetNoteQuery(noteId)}>
      {note => <NoteContent note={note} />}
    </QueryView>
  );
}

import { previewOf } from '@chicory/domain/noteBody';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  Avatar,
  Card,
  Column,
  IconTile,
  Row,
  StatusPill,
  Text,
} from '../../components/common';
import SaveStatus from './SaveStatus';
import { useDraft } from './useDrafts';
import useNoteDates from './useNoteDates';

export default function NoteCard({ note, showClient }) {
  const navigation = useNavigation();
  const { dayOf } = useNoteDates();

  // Under the open editor, following its text would render on every keystroke.
  const isFocused = useIsFocused();
  const typed = useDraft(note.id, draft =>
    isFocused ? previewOf(draft.sections) : null,
  );
  const preview = typed ?? note.preview;

  return (
    <Card onPress={() => navigation.navigate('Note', { noteId: note.id })}>
      <Row>
        {showClient ? (
          <Avatar name={note.clientName} id={note.clientId} />
        ) : (
          <IconTile icon="file-document-outline" />
        )}
        <Column gap="none" grow>
          <Row gap="sm">
            <Column grow>
              <Text variant="cardTitle" numberOfLines={2}>
                {showClient ? note.clientName : dayOf(note)}
              </Text>
            </Column>
            <StatusPill status={note.status} />
          </Row>
          <Text variant="supporting" numberOfLines={2}>
            {note.templateName} · {showClient ? dayOf(note) : note.authorName}
          </Text>
        </Column>
      </Row>
      {preview ? <Text numberOfLines={2}>{preview}</Text> : null}
      <SaveStatus noteId={note.id} onlyUnsent />
    </Card>
  );
}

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
  useLargeText,
} from '../../components/common';
import SaveStatus from './SaveStatus';
import { useDraft } from './useDrafts';
import useDayOfNote from './useDayOfNote';

export default function NoteCard({ note, showClient }) {
  const navigation = useNavigation();
  const dayOf = useDayOfNote();

  // Under the open editor, following its text would render on every keystroke.
  const isFocused = useIsFocused();
  const typed = useDraft(note.id, draft =>
    isFocused ? previewOf(draft.sections) : null,
  );
  const preview = typed ?? note.preview;
  const isLargeText = useLargeText();
  const picture = showClient ? (
    <Avatar name={note.clientName} id={note.clientId} />
  ) : (
    <IconTile icon="file-document-outline" />
  );

  return (
    <Card onPress={() => navigation.navigate('Note', { noteId: note.id })}>
      <Row>
        {!isLargeText && picture}
        <Column gap="none" grow>
          <Row gap="xs" spread wrap>
            <Text variant="cardTitle">
              {showClient ? note.clientName : dayOf(note)}
            </Text>
            <StatusPill status={note.status} />
          </Row>
          <Text variant="supporting">
            {note.templateName} · {showClient ? dayOf(note) : note.authorName}
          </Text>
        </Column>
      </Row>
      {preview ? <Text numberOfLines={2}>{preview}</Text> : null}
      <SaveStatus noteId={note.id} onlyUnsent />
    </Card>
  );
}

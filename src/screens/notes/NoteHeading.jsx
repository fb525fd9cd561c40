import {
  Avatar,
  Card,
  Column,
  Row,
  StatusPill,
  Text,
} from '../../components/common';
import useNoteDates from './useNoteDates';

export default function NoteHeading({ note }) {
  const { momentOf } = useNoteDates();
  return (
    <Card>
      <Row>
        <Avatar name={note.clientName} id={note.clientId} />
        <Column gap="none" grow>
          <Text variant="cardTitle">{note.clientName}</Text>
          <Row gap="xs" spread wrap>
            <Text variant="supporting">
              {note.visitStart
                ? momentOf(note.visitStart)
                : 'Not part of a visit'}
            </Text>
            {note.status && <StatusPill status={note.status} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

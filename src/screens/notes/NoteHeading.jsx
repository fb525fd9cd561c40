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
          <Text variant="supporting">
            {note.visitStart
              ? momentOf(note.visitStart)
              : 'Not part of a visit'}
          </Text>
        </Column>
        {note.status && <StatusPill status={note.status} />}
      </Row>
    </Card>
  );
}

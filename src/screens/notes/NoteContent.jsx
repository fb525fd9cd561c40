import {
  Card,
  Column,
  Divider,
  Icon,
  Row,
  SectionLabel,
  Text,
} from '../../components/common';
import useMomentOf from '../../hooks/useMomentOf';
import useSession from '../../hooks/useSession';
import { tones } from '../../theme';
import DraftEvidence from '../scribe/DraftEvidence';
import RichText from './RichText';

/** A note to read: its sections, its signature and its addenda. */
export default function NoteContent({ note }) {
  const { member } = useSession();
  const momentOf = useMomentOf();
  const hasEvidence = note.aiGenerated && note.authorId === member.id;

  return (
    <>
      <Card>
        <Column gap="lg">
          {note.body.map(({ title, html }) => (
            <Column key={title} gap="xs">
              <Text variant="cardTitle" role="heading">
                {title}
              </Text>
              {html ? (
                <RichText html={html} />
              ) : (
                <Text variant="supporting">Nothing recorded</Text>
              )}
              {hasEvidence && (
                <DraftEvidence noteId={note.id} sectionTitle={title} />
              )}
            </Column>
          ))}
        </Column>
        {note.signedAt && <Signature entry={note} />}
        {note.aiGenerated && note.consentAt && (
          <Text variant="supporting">
            Drafted with the AI scribe. The client’s consent was recorded on{' '}
            {momentOf(note.consentAt)}.
          </Text>
        )}
      </Card>
      {note.addenda.map((addendum, index) => (
        <Card key={addendum.id}>
          <SectionLabel>Addendum {index + 1}</SectionLabel>
          <Text selectable>{addendum.body}</Text>
          <Signature entry={addendum} />
        </Card>
      ))}
    </>
  );
}

function Signature({ entry }) {
  const momentOf = useMomentOf();
  return (
    <>
      <Divider />
      <Row>
        <Icon name="check-decagram" size={22} color={tones.green.text} />
        <Column gap="none" grow>
          <Text variant="label">
            Signed by {entry.signature ?? entry.authorName}
          </Text>
          <Text variant="supporting">{momentOf(entry.signedAt)}</Text>
        </Column>
      </Row>
    </>
  );
}

import {
  Avatar,
  Column,
  Row,
  Text,
  useLargeText,
} from '../../components/common';

/** Whose note, recording or room `record` is, with a line of detail and perhaps a pill. */
export default function ClientHeading({ record, detail, pill }) {
  const { clientId, clientName } = record;
  const isLargeText = useLargeText();

  return (
    <Row>
      {!isLargeText && <Avatar name={clientName} id={clientId} />}
      <Column gap="none" grow>
        <Text variant="cardTitle">{clientName}</Text>
        <Row gap="xs" spread wrap>
          <Text variant="supporting">{detail}</Text>
          {pill}
        </Row>
      </Column>
    </Row>
  );
}

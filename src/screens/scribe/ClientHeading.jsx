import { Avatar, Column, Row, Text } from '../../components/common';

export default function ClientHeading({ clientId, clientName, detail }) {
  return (
    <Row>
      <Avatar name={clientName} id={clientId} />
      <Column gap="none" grow>
        <Text variant="cardTitle">{clientName}</Text>
        <Text variant="supporting">{detail}</Text>
      </Column>
    </Row>
  );
}

import { formatDate } from '@chicory/domain/dates';
import { fullName } from '@chicory/domain/names';
import { Avatar, Card, Column, Icon, Row, Text } from '../../components/common';

export default function ClientCard({ client, onPress }) {
  const name = fullName(client);
  const details = [
    client.phone ?? client.email,
    client.dob && formatDate(client.dob),
  ].filter(Boolean);

  return (
    <Card label={[name, ...details].join(', ')} onPress={onPress}>
      <Row>
        <Avatar id={client.id} name={name} />
        <Column gap="none" grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          {details.length > 0 && (
            <Text variant="supporting" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
    </Card>
  );
}

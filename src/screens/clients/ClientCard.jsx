import { formatDate } from '@chicory/domain/dates';
import { fullName } from '@chicory/domain/names';
import { Avatar, RowCard, Text } from '../../components/common';

export default function ClientCard({ client, onPress }) {
  const name = fullName(client);
  const details = [
    client.phone ?? client.email,
    client.dob && formatDate(client.dob),
  ].filter(Boolean);

  return (
    <RowCard
      picture={<Avatar id={client.id} name={name} />}
      label={[name, ...details].join(', ')}
      onPress={onPress}
    >
      <Text variant="cardTitle">{name}</Text>
      {details.length > 0 && (
        <Text variant="supporting">{details.join(' · ')}</Text>
      )}
    </RowCard>
  );
}

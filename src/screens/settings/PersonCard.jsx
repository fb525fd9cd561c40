import {
  Avatar,
  Card,
  Column,
  StackingRow,
  Text,
} from '../../components/common';
import { colors } from '../../theme';

export default function PersonCard({ id, name, email, line }) {
  return (
    <Card>
      <StackingRow>
        <Avatar id={id} name={name} size={56} />
        <Column gap="none" shrink>
          <Text variant="header">{name}</Text>
          {Boolean(line) && (
            <Text variant="label" color={colors.brand}>
              {line}
            </Text>
          )}
          <Text variant="supporting">{email}</Text>
        </Column>
      </StackingRow>
    </Card>
  );
}

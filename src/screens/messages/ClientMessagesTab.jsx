import { fullName } from '@chicory/domain/names';
import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  List,
  Row,
  Text,
} from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import { useListMessagesInfiniteQuery } from '../../store/messagesApi';
import { colors } from '../../theme';
import itemsOf from '../../utils/itemsOf';
import { authorOf, describeDay, summarize } from './wording';

function MessageCard({ message, client, onPress }) {
  const { member } = useSession();
  const time = usePracticeTime();
  const day = describeDay(message.createdAt, time, useToday());
  const clientName = fullName(client);

  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar
          id={message.memberId ?? client.id}
          name={message.memberName ?? clientName}
          size={36}
        />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {authorOf(message, member) ?? clientName}
          </Text>
          <Text variant="caption" color={colors.muted}>
            {day} at {time.timeOf(message.createdAt)}
          </Text>
        </Column>
        {message.attachments.length > 0 && (
          <Icon name="paperclip" color={colors.muted} />
        )}
      </Row>
      <Text numberOfLines={3}>{summarize(message)}</Text>
    </Card>
  );
}

export default function ClientMessagesTab({ client, header }) {
  const navigation = useNavigation();
  const query = useListMessagesInfiniteQuery({ clientId: client.id });
  const openThread = () =>
    navigation.navigate('Thread', { clientId: client.id }, { pop: true });

  return (
    <List
      query={{ ...query, data: query.currentData }}
      header={
        <>
          {header}
          {itemsOf(query.currentData).length > 0 && (
            <Button
              label="Open conversation"
              icon="message-text-outline"
              variant="outlined"
              onPress={openThread}
            />
          )}
        </>
      }
      renderItem={({ item }) => (
        <MessageCard message={item} client={client} onPress={openThread} />
      )}
      empty={
        <EmptyState
          compact
          icon="message-text-outline"
          title="No messages yet"
          message={`Write to ${client.firstName} securely, with photos and PDFs.`}
          action={{
            label: 'Write message',
            icon: 'square-edit-outline',
            onPress: openThread,
          }}
        />
      }
    />
  );
}

import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  CountBadge,
  Icon,
  Pill,
  Row,
  StackingRow,
  Text,
  useLargeText,
} from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import { colors } from '../../theme';
import useMessageDraft from './useMessageDraft';
import { authorOf, describeDay, summarize } from './wording';

export default function ThreadCard({ thread, onPress }) {
  const { clientId, clientName, lastMessage, unreadCount } = thread;
  const time = usePracticeTime();
  const today = useToday();
  const { member } = useSession();
  const draft = useMessageDraft(clientId);

  const isLargeText = useLargeText();
  const isUnread = unreadCount > 0;
  const showsDraft = draft.hasContent && !isUnread;
  const message = showsDraft ? draft : lastMessage;
  const author = !showsDraft && authorOf(lastMessage, member);
  const preview = [author, summarize(message)].filter(Boolean).join(': ');
  const when =
    time.dateOf(lastMessage.createdAt) === today
      ? time.timeOf(lastMessage.createdAt)
      : describeDay(lastMessage.createdAt, time, today);
  const unreadText = isUnread && `${unreadCount} unread`;
  const label = [clientName, unreadText, showsDraft && 'Draft', preview, when];

  return (
    <Card onPress={onPress} label={label.filter(Boolean).join(', ')}>
      <Row>
        {!isLargeText && <Avatar id={clientId} name={clientName} size={52} />}
        <Column gap="xs" grow>
          <StackingRow gap="xs" spread>
            <Text variant="cardTitle" numberOfLines={isLargeText ? 2 : 1}>
              {clientName}
            </Text>
            <Text
              variant="caption"
              color={isUnread ? colors.brand : colors.muted}
              style={styles.when}
            >
              {when}
            </Text>
          </StackingRow>
          <Row gap="xs">
            {showsDraft && <Pill label="Draft" tone="grey" />}
            {message.attachments.length > 0 && (
              <Icon name="paperclip" size={16} color={colors.muted} />
            )}
            <Text
              variant={isUnread ? 'label' : 'supporting'}
              color={isUnread ? colors.heading : colors.muted}
              numberOfLines={1}
              style={styles.grow}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  when: { flexShrink: 0 },
});

import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import { colors, radii, space } from '../../theme';
import MessageLayout from './MessageLayout';
import SentAttachment from './SentAttachment';
import { describeDay } from './wording';

export default function SentMessage({ message, earlier }) {
  const { body, createdAt, readAt } = message;
  const { member } = useSession();
  const time = usePracticeTime();
  const day = describeDay(createdAt, time, useToday());

  const isOurs = message.senderType === 'member';
  const opensDay =
    !earlier || time.dateOf(earlier.createdAt) !== time.dateOf(createdAt);
  const smallPrint = [
    message.memberId !== member.id && message.memberName,
    time.timeOf(createdAt),
    isOurs && (readAt ? 'Read' : 'Sent'),
  ];

  return (
    <View>
      {opensDay && (
        <View style={styles.day}>
          <Text variant="caption" color={colors.secondary} role="heading">
            {day}
          </Text>
        </View>
      )}
      <MessageLayout
        isOurs={isOurs}
        body={body}
        attachments={message.attachments.map(attachment => (
          <SentAttachment
            key={attachment.key}
            attachment={attachment}
            isOurs={isOurs}
            when={`${day} at ${time.timeOf(createdAt)}`}
          />
        ))}
      >
        <Text variant="caption" color={colors.muted} style={styles.smallPrint}>
          {smallPrint.filter(Boolean).join(' · ')}
        </Text>
        {isOurs && (
          <Icon
            name={readAt ? 'check-all' : 'check'}
            color={readAt ? colors.brand : colors.muted}
            size={14}
          />
        )}
      </MessageLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginVertical: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  smallPrint: { flexShrink: 1 },
});

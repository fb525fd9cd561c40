import { useNavigation } from '@react-navigation/native';
import { IconTile, RowCard, Text } from '../../components/common';
import useCan from '../../hooks/useCan';
import usePracticeTime from '../../hooks/usePracticeTime';
import useToday from '../../hooks/useToday';
import routeToRecord from '../../navigation/routeToRecord';

const LOOKS = {
  booking_new: { title: 'Visit booked', icon: 'calendar-plus', tone: 'blue' },
  booking_rescheduled: {
    title: 'Visit rescheduled',
    icon: 'calendar-sync-outline',
    tone: 'amber',
  },
  booking_cancelled: {
    title: 'Visit cancelled',
    icon: 'calendar-remove-outline',
    tone: 'red',
  },
  payment_recorded: {
    title: 'Payment received',
    icon: 'cash-check',
    tone: 'green',
  },
  payment_reversed: {
    title: 'Payment reversed',
    icon: 'cash-refund',
    tone: 'red',
  },
  form_submitted: {
    title: 'Form submitted',
    icon: 'clipboard-text-outline',
    tone: 'blue',
  },
  message_received: {
    title: 'Message received',
    icon: 'message-text-outline',
    tone: 'blue',
  },
  message_sent: { title: 'Message sent', icon: 'send-outline', tone: 'grey' },
};

export default function ActivityCard({ entry }) {
  const navigation = useNavigation();
  const canChart = useCan('chart');
  const time = usePracticeTime();
  const isToday = time.dateOf(entry.createdAt) === useToday();
  const when = time.format(
    entry.createdAt,
    isToday ? '[Today], HH:mm' : 'MMM D, HH:mm',
  );
  const { title, icon, tone } = LOOKS[entry.type];

  function open() {
    // The front desk sees that a form came in, but not its answers.
    if (entry.refType === 'intakeForm' && !canChart) {
      navigation.navigate('Client', { clientId: entry.clientId, tab: 'forms' });
    } else {
      navigation.navigate(...routeToRecord(entry.refType, entry.refId));
    }
  }

  return (
    <RowCard picture={<IconTile icon={icon} tone={tone} />} onPress={open}>
      <Text variant="cardTitle">{title}</Text>
      <Text numberOfLines={2}>{entry.clientName}</Text>
      <Text variant="supporting">
        {entry.actorName ? `${when} · by ${entry.actorName}` : when}
      </Text>
    </RowCard>
  );
}

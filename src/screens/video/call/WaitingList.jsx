import {
  Button,
  Card,
  Column,
  StackingRow,
  Text,
} from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import useCall from '../useCall';

export default function WaitingList({ room }) {
  const { call, calls } = useCall();
  const time = usePracticeTime();

  if (call.waiting.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" variant="overline" accessibilityLiveRegion="polite">
        Waiting room
      </Text>
      {call.waiting.map((guest, place) => (
        <StackingRow key={guest.id} spread>
          <Column gap="none" shrink>
            <Text variant="cardTitle" numberOfLines={2}>
              {place === 0 && !call.paired
                ? room.clientName
                : 'Someone else with the link'}
            </Text>
            <Text variant="supporting">
              Opened the link at {time.timeOf(guest.since)}
            </Text>
          </Column>
          <Button
            label={call.paired ? 'Admit instead' : 'Admit'}
            variant={call.paired ? 'outlined' : 'main'}
            onPress={() => calls.admit(guest.id)}
          />
        </StackingRow>
      ))}
    </Card>
  );
}

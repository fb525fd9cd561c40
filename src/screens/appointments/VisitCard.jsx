import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Row,
  StatusPill,
  Text,
  Touchable,
} from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import { space } from '../../theme';
import describeVisit from './describeVisit';
import StepButton from './StepButton';
import useNextStep from './useNextStep';

function NextStep({ appointment }) {
  const step = useNextStep(appointment);
  return step ? (
    <View style={styles.step}>
      <StepButton appointment={appointment} step={step} />
    </View>
  ) : null;
}

/** In a client's own record, `showDate` puts the date where their name would be. */
export default function VisitCard({ appointment, showNextStep, showDate }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const { member } = useSession();
  const { id, start, end, clientId, clientName, serviceName, locationName } =
    appointment;

  return (
    <Card style={styles.card}>
      <Touchable
        label={describeVisit(time, appointment)}
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: id })
        }
        style={styles.visit}
      >
        <View>
          <Text variant="strong" style={styles.time}>
            {time.timeOf(start)}
          </Text>
          <Text variant="supporting" style={styles.time}>
            {time.timeOf(end)}
          </Text>
        </View>
        {!showDate && <Avatar id={clientId} name={clientName} />}
        <Column gap="none" grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {showDate ? time.format(start, 'ddd, MMM D, YYYY') : clientName}
          </Text>
          <Text variant="supporting" numberOfLines={2}>
            {serviceName} · {locationName}
          </Text>
          <Row gap="sm" style={styles.state}>
            <StatusPill status={appointment.status} />
            {appointment.memberId !== member.id && (
              <Text variant="supporting" numberOfLines={1}>
                {appointment.memberName}
              </Text>
            )}
          </Row>
        </Column>
      </Touchable>
      {showNextStep && <NextStep appointment={appointment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  visit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  time: { fontVariant: ['tabular-nums'] },
  state: { marginTop: space.xs },
  step: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

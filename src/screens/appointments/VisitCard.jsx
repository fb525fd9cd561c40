import { timeRangeOf } from '@chicory/domain/visitTimes';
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
import { colors, space } from '../../theme';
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
  const { id, start, clientId, clientName, serviceName, locationName } =
    appointment;
  const isMine = appointment.memberId === member.id;

  return (
    <Card style={styles.card}>
      <Touchable
        label={describeVisit(time, appointment)}
        onPress={() =>
          navigation.navigate('Appointment', { appointmentId: id })
        }
        style={styles.visit}
      >
        <Row spread wrap gap="xs">
          <Text variant="strong" color={colors.brand}>
            {timeRangeOf(time, appointment)}
          </Text>
          <StatusPill status={appointment.status} />
        </Row>
        <Row>
          {!showDate && <Avatar id={clientId} name={clientName} />}
          <Column gap="none" grow>
            <Text variant="cardTitle">
              {showDate ? time.format(start, 'ddd, MMM D, YYYY') : clientName}
            </Text>
            <Text variant="supporting">{serviceName}</Text>
            <Text variant="supporting">
              {isMine
                ? locationName
                : `${locationName} · ${appointment.memberName}`}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {showNextStep && <NextStep appointment={appointment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  visit: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  step: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

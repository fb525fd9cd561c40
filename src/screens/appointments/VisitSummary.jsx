import { minutesLong, timeRangeOf } from '@chicory/domain/visitTimes';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  SettingsRow,
  StatusPill,
  Text,
} from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';

function Fact({ icon, children }) {
  return (
    <Row gap="sm">
      <Icon name={icon} />
      <Text>{children}</Text>
    </Row>
  );
}

export default function VisitSummary({ appointment }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const { clientId, clientName, serviceName, memberName, locationName } =
    appointment;

  return (
    <Card>
      <SettingsRow
        left={<Avatar id={clientId} name={clientName} />}
        label={clientName}
        hint="Client"
        onPress={() => navigation.navigate('Client', { clientId })}
        style={styles.client}
      />
      <Divider />
      <Column gap="none">
        <Row spread wrap gap="xs">
          <Text variant="title">{timeRangeOf(time, appointment)}</Text>
          <StatusPill status={appointment.status} />
        </Row>
        <Text variant="strong">
          {time.format(appointment.start, 'dddd, MMMM D, YYYY')}
        </Text>
      </Column>
      <Column gap="xs">
        <Fact icon="medical-bag">
          {serviceName} · {minutesLong(appointment)} min
        </Fact>
        <Fact icon="account-outline">{memberName}</Fact>
        <Fact
          icon={appointment.isVirtual ? 'video-outline' : 'map-marker-outline'}
        >
          {locationName}
        </Fact>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  client: { minHeight: 48, paddingHorizontal: 0, paddingVertical: 0 },
});

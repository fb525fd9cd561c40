import { ageOn, formatDate } from '@chicory/domain/dates';
import { fullName } from '@chicory/domain/names';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  StackingRow,
  StatusPill,
  Text,
  toast,
} from '../../components/common';
import useContactLinks from '../../hooks/useContactLinks';
import useToday from '../../hooks/useToday';
import { useUpdateClientMutation } from '../../store/clientsApi';
import ClientDetailsSheet from './ClientDetailsSheet';

export default function ClientSummary({ client }) {
  const navigation = useNavigation();
  const today = useToday();
  const { call, email } = useContactLinks();
  const [updateClient] = useUpdateClientMutation();
  const [showsDetails, setShowsDetails] = useState(false);
  const { id, version, dob } = client;

  async function restore() {
    await updateClient({ id, version, archived: false }).unwrap();
    toast.success('Client restored');
  }

  return (
    <Card>
      <StackingRow>
        <Avatar id={id} name={fullName(client)} size={56} />
        <Column gap="xs" shrink>
          <Text variant="dialog">{fullName(client)}</Text>
          {dob && (
            <Text variant="supporting">
              {formatDate(dob)} · age {ageOn(today, dob)}
            </Text>
          )}
          {client.archived && <StatusPill status="archived" />}
        </Column>
      </StackingRow>
      <Row gap="sm" wrap>
        {client.archived ? (
          <Button
            variant="outlined"
            label="Restore"
            needsNetwork
            onPress={restore}
            style={styles.widest}
          />
        ) : (
          <Button
            variant="outlined"
            icon="calendar-plus"
            label="Book"
            needsNetwork
            onPress={() =>
              navigation.navigate('AppointmentForm', { clientId: id })
            }
            style={styles.widest}
          />
        )}
        {client.phone && (
          <IconButton
            variant="tinted"
            icon="phone-outline"
            label="Call"
            onPress={() => call(client.phone)}
          />
        )}
        {client.email && (
          <IconButton
            variant="tinted"
            icon="email-outline"
            label="Email"
            onPress={() => email(client.email)}
          />
        )}
        <IconButton
          variant="tinted"
          icon="card-account-details-outline"
          label="Details"
          onPress={() => setShowsDetails(true)}
        />
      </Row>
      <ClientDetailsSheet
        client={client}
        visible={showsDetails}
        onClose={() => setShowsDetails(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  widest: { flexGrow: 1 },
});

import { dialLinkOf } from '@chicory/domain/dialLink';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  DetailRow,
  Section,
  Sheet,
  toast,
} from '../../components/common';
import useContactLinks from '../../hooks/useContactLinks';
import useWrite from '../../hooks/useWrite';
import { useDeleteClientMutation } from '../../store/clientsApi';
import { useGetMembersQuery } from '../../store/practiceApi';

const NOT_GIVEN = 'Not given';

export default function ClientDetailsSheet({ client, visible, onClose }) {
  const navigation = useNavigation();
  const { call, email } = useContactLinks();
  const { data: members } = useGetMembersQuery();
  const [deleteClient] = useDeleteClientMutation();
  const { run } = useWrite();
  const [isAsking, setAsking] = useState(false);
  const primary = members?.find(
    member => member.id === client.primaryPractitionerId,
  );

  async function remove() {
    const { ok, data } = await run(() => deleteClient(client.id), {
      confirm: 'Delete this client',
    });
    if (ok) {
      toast.success(
        data.archived
          ? 'Client archived, with their history'
          : 'Client deleted',
      );
      navigation.goBack();
    }
  }

  return (
    <>
      <Sheet visible={visible && !isAsking} title="Details" onClose={onClose}>
        <Section>
          <DetailRow
            icon="phone-outline"
            label="Phone"
            value={client.phone ?? NOT_GIVEN}
            onPress={client.phone && (() => call(client.phone))}
          />
          <DetailRow
            icon="email-outline"
            label="Email"
            value={client.email ?? NOT_GIVEN}
            onPress={client.email && (() => email(client.email))}
          />
          <DetailRow
            icon="map-marker-outline"
            label="Address"
            value={client.address ?? NOT_GIVEN}
          />
          <DetailRow
            icon="account-heart-outline"
            label="Emergency contact"
            value={client.emergencyContact ?? NOT_GIVEN}
            onPress={
              dialLinkOf(client.emergencyContact) &&
              (() => call(client.emergencyContact))
            }
          />
          <DetailRow
            icon="stethoscope"
            label="Primary practitioner"
            value={primary?.name ?? 'No one'}
          />
        </Section>
        {!client.archived && (
          <Button
            variant="softDanger"
            label="Delete client"
            needsNetwork
            onPress={() => setAsking(true)}
          />
        )}
      </Sheet>
      <ConfirmSheet
        visible={isAsking}
        title="Delete this client?"
        message="A client with any history is archived and can be restored. Their booked visits are not cancelled. A client with no history is removed for good."
        confirmLabel="Delete"
        danger
        needsNetwork
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

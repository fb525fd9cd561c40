import {
  Button,
  Column,
  ConfirmSheet,
  Sheet,
  Text,
  toast,
} from '../../components/common';
import useContactLinks from '../../hooks/useContactLinks';
import { useNotifyClientMutation } from '../../store/appointmentsApi';
import { useGetClientQuery } from '../../store/clientsApi';

/** Offers to tell the client what just happened to their visit, which `title` says. */
export default function NotifySheet({
  appointment,
  title,
  andFollowing,
  onClose,
}) {
  const { call } = useContactLinks();
  const { id, clientId, clientName } = appointment;
  const { data: client, isLoading } = useGetClientQuery(clientId);
  const [notifyClient] = useNotifyClientMutation();

  async function sendEmail() {
    await notifyClient({ id, andFollowing }).unwrap();
    toast.success('The email is on its way');
  }

  if (client && !client.email) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Text>
          {clientName} has no email address, so let them know another way.
        </Text>
        <Column gap="sm">
          {client.phone && (
            <Button
              variant="outlined"
              icon="phone-outline"
              label={`Call ${client.phone}`}
              onPress={() => call(client.phone)}
            />
          )}
          <Button label="Done" onPress={onClose} />
        </Column>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      visible={!isLoading}
      title={title}
      message={`Let ${clientName} know? They get an email with the details and a calendar file.`}
      confirmLabel="Email the client"
      cancelLabel="Not now"
      needsNetwork
      onConfirm={sendEmail}
      onClose={onClose}
    />
  );
}

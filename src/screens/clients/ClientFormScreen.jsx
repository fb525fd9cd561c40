import { clientChanges } from '@chicory/domain/schemas/clients';
import { FormScreen, QueryView, Screen, toast } from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import {
  useGetClientQuery,
  useUpdateClientMutation,
} from '../../store/clientsApi';
import ClientFields from './ClientFields';
import useNewClientForm from './useNewClientForm';

function NewClient({ navigation }) {
  const form = useNewClientForm(client => {
    toast.success('Client added');
    navigation.replace('Client', { clientId: client.id });
  });

  return (
    <FormScreen title="New client" form={form} submitLabel="Save client">
      <ClientFields form={form} />
    </FormScreen>
  );
}

function EditClient({ navigation, clientId }) {
  const client = useGetClientQuery(clientId);
  const [updateClient] = useUpdateClientMutation();
  const form = useAppForm({
    schema: clientChanges,
    values: client.data,
    version: client.data?.version,
    async onSubmit(changes) {
      await updateClient({ ...changes, id: clientId }).unwrap();
      toast.success('Client saved');
      navigation.goBack();
    },
  });

  if (!client.data) {
    return (
      <Screen title="Edit client">
        <QueryView query={client} />
      </Screen>
    );
  }
  return (
    <FormScreen title="Edit client" form={form} submitLabel="Save client">
      <ClientFields form={form} />
    </FormScreen>
  );
}

export default function ClientFormScreen({ navigation, route }) {
  const clientId = route.params?.clientId;

  return clientId ? (
    <EditClient navigation={navigation} clientId={clientId} />
  ) : (
    <NewClient navigation={navigation} />
  );
}

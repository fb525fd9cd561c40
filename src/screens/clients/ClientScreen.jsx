import { StyleSheet } from 'react-native';
import { Chips, QueryView, Screen } from '../../components/common';
import useCan from '../../hooks/useCan';
import useZoneNote from '../../hooks/useZoneNote';
import { useGetClientQuery } from '../../store/clientsApi';
import ClientVisitsTab from '../appointments/ClientVisitsTab';
import ClientBillingTab from '../billing/ClientBillingTab';
import ClientMessagesTab from '../messages/ClientMessagesTab';
import ClientNotesTab from '../notes/ClientNotesTab';
import ClientFormsTab from './ClientFormsTab';
import ClientSummary from './ClientSummary';

const TABS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'history', label: 'History' },
  { value: 'notes', label: 'Notes' },
  { value: 'billing', label: 'Billing' },
  { value: 'forms', label: 'Forms' },
  { value: 'messages', label: 'Messages' },
];

export default function ClientScreen({ navigation, route }) {
  const { clientId, tab = 'upcoming' } = route.params;
  const query = useGetClientQuery(clientId);
  const canChart = useCan('chart');
  const zoneNote = useZoneNote();
  const client = query.data;

  if (!client || query.error?.kind === 'notFound') {
    return (
      <Screen title="Client">
        <QueryView query={{ ...query, data: undefined }} />
      </Screen>
    );
  }

  const header = (
    <>
      <ClientSummary client={client} />
      <Chips
        wrap
        role="tab"
        label="Client record"
        options={TABS.filter(({ value }) => canChart || value !== 'notes')}
        value={tab}
        onChange={chosen => navigation.setParams({ tab: chosen })}
        chipStyle={styles.tab}
      />
    </>
  );

  return (
    <Screen
      title="Client"
      subtitle={zoneNote}
      scroll={false}
      action={{
        label: 'Edit',
        needsNetwork: true,
        onPress: () => navigation.navigate('ClientForm', { clientId }),
      }}
    >
      {tab === 'upcoming' && (
        <ClientVisitsTab client={client} header={header} when="upcoming" />
      )}
      {tab === 'history' && (
        <ClientVisitsTab client={client} header={header} when="history" />
      )}
      {tab === 'notes' && <ClientNotesTab client={client} header={header} />}
      {tab === 'billing' && (
        <ClientBillingTab client={client} header={header} />
      )}
      {tab === 'forms' && <ClientFormsTab client={client} header={header} />}
      {tab === 'messages' && (
        <ClientMessagesTab client={client} header={header} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Three to a line, so that every tab is in sight.
  tab: { flexGrow: 1, minWidth: '30%' },
});

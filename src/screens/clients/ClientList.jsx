import { EmptyState, List } from '../../components/common';
import { useListClientsInfiniteQuery } from '../../store/clientsApi';
import ClientCard from './ClientCard';

function emptyWords(search, archived) {
  if (search) {
    return {
      title: 'No one matches',
      message: 'Try part of a name, a phone number or an email.',
    };
  }
  return archived
    ? {
        title: 'No archived clients',
        message: 'Deleting a client who has a history archives them here.',
      }
    : {
        title: 'No clients yet',
        message: 'Add your first client to start booking.',
      };
}

export default function ClientList({
  search,
  archived = false,
  onPick,
  onAdd,
}) {
  const q = search.trim();
  const clients = useListClientsInfiniteQuery({ q, archived });

  return (
    <List
      query={clients}
      renderItem={({ item }) => (
        <ClientCard client={item} onPress={() => onPick(item)} />
      )}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          action={{
            label: 'Add client',
            icon: 'plus',
            needsNetwork: true,
            onPress: onAdd,
          }}
          {...emptyWords(q, archived)}
        />
      }
    />
  );
}

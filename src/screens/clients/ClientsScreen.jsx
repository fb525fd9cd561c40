import { useState } from 'react';
import { Chips, Screen, SearchField } from '../../components/common';
import ClientList from './ClientList';

const FILTERS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

export default function ClientsScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('active');
  const addClient = () => navigation.navigate('ClientForm');

  return (
    <Screen
      title="Clients"
      scroll={false}
      action={{
        label: 'New client',
        icon: 'account-plus-outline',
        needsNetwork: true,
        onPress: addClient,
      }}
      toolbar={
        <>
          <SearchField
            label="Search clients"
            placeholder="Name, phone or email"
            onChangeText={setSearch}
          />
          <Chips
            label="Clients shown"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ClientList
        search={search}
        archived={filter === 'archived'}
        onPick={client =>
          navigation.navigate('Client', { clientId: client.id })
        }
        onAdd={addClient}
      />
    </Screen>
  );
}

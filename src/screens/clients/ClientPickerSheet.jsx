import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SearchField, Sheet } from '../../components/common';
import { space } from '../../theme';
import ClientList from './ClientList';
import NewClientSheet from './NewClientSheet';

function Chooser({ onPick, onClose }) {
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);

  function pick(client) {
    onClose();
    onPick(client);
  }

  function startAdding() {
    setSearch('');
    setAdding(true);
  }

  if (isAdding) {
    return <NewClientSheet onAdded={pick} onClose={() => setAdding(false)} />;
  }
  return (
    <Sheet visible tall title="Choose a client" onClose={onClose}>
      <Row gap="sm" style={styles.toolbar}>
        <SearchField
          label="Search clients"
          placeholder="Name, phone or email"
          onChangeText={setSearch}
          style={styles.search}
        />
        <IconButton
          variant="tinted"
          icon="account-plus-outline"
          label="New client"
          needsNetwork
          onPress={startAdding}
        />
      </Row>
      <ClientList search={search} onPick={pick} onAdd={startAdding} />
    </Sheet>
  );
}

/** Finds a client, or adds one on the spot. It opens afresh each time. */
export default function ClientPickerSheet({ visible, ...props }) {
  return visible ? <Chooser {...props} /> : null;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.gutter },
  search: { flex: 1 },
});

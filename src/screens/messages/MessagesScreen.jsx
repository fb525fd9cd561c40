import { useState } from 'react';
import { Chips, EmptyState, List, Screen } from '../../components/common';
import { useListThreadsInfiniteQuery } from '../../store/messagesApi';
import ClientPickerSheet from '../clients/ClientPickerSheet';
import NotSentNotice from './NotSentNotice';
import ThreadCard from './ThreadCard';

const FILTERS = [
  { value: false, label: 'All' },
  { value: true, label: 'Unread' },
];

const NO_THREADS = {
  icon: 'message-text-outline',
  title: 'No messages yet',
  message: 'Write to a client securely, with photos and PDFs.',
};

const NOTHING_UNREAD = {
  icon: 'message-check-outline',
  title: 'Nothing is unread',
  message: 'New messages from clients appear here.',
};

export default function MessagesScreen({ navigation }) {
  const [unread, setUnread] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const threads = useListThreadsInfiniteQuery({ unread });

  const pickClient = () => setPicking(true);
  const openThread = clientId => navigation.navigate('Thread', { clientId });

  return (
    <Screen
      title="Messages"
      action={{
        label: 'New message',
        icon: 'square-edit-outline',
        onPress: pickClient,
      }}
      toolbar={
        <Chips
          label="Show"
          options={FILTERS}
          value={unread}
          onChange={setUnread}
        />
      }
      scroll={false}
    >
      <NotSentNotice onOpen={openThread} />
      <List
        key={unread}
        query={{ ...threads, data: threads.currentData }}
        keyExtractor={thread => thread.clientId}
        renderItem={({ item }) => (
          <ThreadCard thread={item} onPress={() => openThread(item.clientId)} />
        )}
        empty={
          <EmptyState
            {...(unread ? NOTHING_UNREAD : NO_THREADS)}
            action={{
              label: 'Write message',
              icon: 'square-edit-outline',
              onPress: pickClient,
            }}
          />
        }
      />
      <ClientPickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        onPick={client => openThread(client.id)}
      />
    </Screen>
  );
}

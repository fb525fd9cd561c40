import { useState } from 'react';
import { Button, EmptyState, List, Screen } from '../../components/common';
import { useListVideoRoomsInfiniteQuery } from '../../store/videoApi';
import itemsOf from '../../utils/itemsOf';
import ClientPickerSheet from '../clients/ClientPickerSheet';
import QuickSessionSheet from './QuickSessionSheet';
import RoomCard from './RoomCard';

export default function VideoRoomsScreen() {
  const rooms = useListVideoRoomsInfiniteQuery({});
  const [isPicking, setIsPicking] = useState(false);
  const [client, setClient] = useState(null);

  const quickSession = {
    label: 'Quick session',
    icon: 'video-plus-outline',
    needsNetwork: true,
    onPress: () => setIsPicking(true),
  };

  return (
    <Screen
      title="Video rooms"
      scroll={false}
      footer={itemsOf(rooms.data).length > 0 && <Button {...quickSession} />}
    >
      <List
        query={rooms}
        renderItem={({ item }) => <RoomCard room={item} />}
        empty={
          <EmptyState
            icon="video-outline"
            title="No open rooms"
            message="Start video from a booked visit, or meet a client now without one."
            action={quickSession}
          />
        }
      />
      <ClientPickerSheet
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={setClient}
      />
      {client && (
        <QuickSessionSheet client={client} onClose={() => setClient(null)} />
      )}
    </Screen>
  );
}

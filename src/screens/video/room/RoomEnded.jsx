import { canUseScribe } from '@chicory/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Screen,
} from '../../../components/common';
import useSession from '../../../hooks/useSession';
import RoomSummary from '../RoomSummary';

const HELD = {
  icon: 'video-check-outline',
  title: 'The visit has ended',
  message: 'Its link no longer works. Chart the visit while it is fresh.',
};

const NEVER_HELD = {
  icon: 'video-off-outline',
  title: 'This room is closed',
  message: 'Nobody was admitted, and its link no longer works.',
};

export default function RoomEnded({ room }) {
  const navigation = useNavigation();
  const wasHeld = room.startedAt !== null;

  return (
    <Screen
      title="Video visit"
      action={{ label: 'Done', onPress: () => navigation.goBack() }}
      footer={wasHeld && <ChartingActions room={room} />}
    >
      <Card>
        <RoomSummary room={room} />
      </Card>
      <EmptyState {...(wasHeld ? HELD : NEVER_HELD)} />
    </Screen>
  );
}

function ChartingActions({ room }) {
  const navigation = useNavigation();
  const hasScribe = canUseScribe(useSession().member);
  const chart = {
    clientId: room.clientId,
    appointmentId: room.appointmentId ?? undefined,
  };

  return (
    <Column gap="sm">
      {hasScribe && (
        <Button
          label="Record a spoken summary"
          icon="microphone"
          onPress={() =>
            navigation.replace('Scribe', { ...chart, kind: 'summary' })
          }
        />
      )}
      <Button
        label="Write note"
        icon="file-document-edit-outline"
        variant={hasScribe ? 'outlined' : 'main'}
        onPress={() => navigation.replace('Note', chart)}
      />
    </Column>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/common';
import RoomSummary from './RoomSummary';

export default function RoomCard({ room }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('VideoRoom', { roomId: room.id })}>
      <RoomSummary room={room} />
    </Card>
  );
}

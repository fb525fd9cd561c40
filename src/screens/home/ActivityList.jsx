import { useNavigation } from '@react-navigation/native';
import { EmptyState, List } from '../../components/common';
import { useListActivityInfiniteQuery } from '../../store/activityApi';
import ActivityCard from './ActivityCard';

export default function ActivityList() {
  const navigation = useNavigation();
  const activity = useListActivityInfiniteQuery();

  return (
    <List
      query={activity}
      renderItem={({ item }) => <ActivityCard entry={item} />}
      empty={
        <EmptyState
          icon="history"
          title="No activity yet"
          message="Bookings, payments, forms and messages appear here."
          action={{
            label: 'Book a visit',
            needsNetwork: true,
            onPress: () => navigation.navigate('AppointmentForm'),
          }}
        />
      }
    />
  );
}

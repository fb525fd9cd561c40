import { EmptyState, List } from '../../components/common';
import { useListActivityInfiniteQuery } from '../../store/activityApi';
import useBookingAction from '../appointments/useBookingAction';
import ActivityCard from './ActivityCard';

export default function ActivityList() {
  const booking = useBookingAction();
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
          action={booking}
        />
      }
    />
  );
}

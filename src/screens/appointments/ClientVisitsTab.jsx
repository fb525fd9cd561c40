import { EmptyState, List } from '../../components/common';
import { useListClientVisitsInfiniteQuery } from '../../store/appointmentsApi';
import useBookingAction from './useBookingAction';
import VisitCard from './VisitCard';

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'No upcoming visits',
    message: 'Visits that are booked or confirmed appear here.',
  },
  history: {
    icon: 'history',
    title: 'No past visits',
    message: 'Visits appear here once they are over or cancelled.',
  },
};

const renderVisit = ({ item }) => <VisitCard appointment={item} showDate />;

export default function ClientVisitsTab({ client, header, when }) {
  const query = useListClientVisitsInfiniteQuery({ clientId: client.id, when });

  const booking = useBookingAction({ clientId: client.id });

  return (
    <List
      query={{ ...query, data: query.currentData }}
      renderItem={renderVisit}
      header={header}
      empty={
        <EmptyState
          compact
          {...EMPTY_STATES[when]}
          action={!client.archived && booking}
        />
      }
    />
  );
}

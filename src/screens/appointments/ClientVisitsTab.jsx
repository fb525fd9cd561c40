import { useNavigation } from '@react-navigation/native';
import { EmptyState, List } from '../../components/common';
import { useListClientVisitsInfiniteQuery } from '../../store/appointmentsApi';
import VisitCard from './VisitCard';

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'No upcoming visits',
    message: 'Visits that are booked or confirmed show here.',
  },
  history: {
    icon: 'history',
    title: 'No past visits',
    message: 'Visits show here once they are over or cancelled.',
  },
};

const renderVisit = ({ item }) => <VisitCard appointment={item} showDate />;

export default function ClientVisitsTab({ client, header, when }) {
  const navigation = useNavigation();
  const query = useListClientVisitsInfiniteQuery({ clientId: client.id, when });

  const booking = !client.archived && {
    label: 'Book a visit',
    icon: 'plus',
    needsNetwork: true,
    onPress: () =>
      navigation.navigate('AppointmentForm', { clientId: client.id }),
  };

  return (
    <List
      query={{ ...query, data: query.currentData }}
      renderItem={renderVisit}
      header={header}
      empty={<EmptyState {...EMPTY_STATES[when]} action={booking} />}
    />
  );
}

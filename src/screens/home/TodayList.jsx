import { useNavigation } from '@react-navigation/native';
import { EmptyState, List, SectionLabel } from '../../components/common';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';
import { nextVisitId } from '../appointments/nextStep';
import VisitCard from '../appointments/VisitCard';
import DayHero from './DayHero';

export default function TodayList({ home }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const visits = home.data?.visits ?? [];
  const nextId = nextVisitId(visits, member, useNow());

  return (
    <List
      query={home}
      items={visits}
      renderItem={({ item }) => (
        <VisitCard appointment={item} showNextStep={item.id === nextId} />
      )}
      header={
        <>
          <DayHero home={home.data} />
          <SectionLabel>Today’s visits</SectionLabel>
        </>
      }
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title="No visits today"
          message="Visits booked for today appear here."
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

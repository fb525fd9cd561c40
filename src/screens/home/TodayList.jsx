import { isOpen } from '@chicory/domain/appointmentStatus';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, List, SectionLabel } from '../../components/common';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';
import VisitCard from '../appointments/VisitCard';
import DayHero from './DayHero';

/** The visit that is under way or next: the member's own, if they have one. */
function findNextVisit(visits, member, now) {
  const ahead = visits.filter(
    visit => isOpen(visit) && new Date(visit.end) > now,
  );
  return ahead.find(visit => visit.memberId === member.id) ?? ahead[0];
}

export default function TodayList({ home }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const visits = home.data?.visits ?? [];
  const nextVisit = findNextVisit(visits, member, useNow());

  return (
    <List
      query={home}
      items={visits}
      renderItem={({ item }) => (
        <VisitCard appointment={item} showNextStep={item === nextVisit} />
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

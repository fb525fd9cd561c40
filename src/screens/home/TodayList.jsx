import { EmptyState, List, SectionLabel } from '../../components/common';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';
import useBookingAction from '../appointments/useBookingAction';
import VisitCard from '../appointments/VisitCard';
import arrangeDay from './arrangeDay';
import DayHero from './DayHero';

const typeOfRow = row => (row.visit ? 'visit' : 'title');

function renderRow({ item: { title, visit, showNextStep } }) {
  return visit ? (
    <VisitCard appointment={visit} showNextStep={showNextStep} />
  ) : (
    <SectionLabel>{title}</SectionLabel>
  );
}

export default function TodayList({ home }) {
  const { member } = useSession();
  const now = useNow();
  const booking = useBookingAction();

  return (
    <List
      query={home}
      items={arrangeDay(home.data?.visits ?? [], member, now)}
      getItemType={typeOfRow}
      renderItem={renderRow}
      header={<DayHero home={home.data} />}
      empty={
        <EmptyState
          compact
          icon="calendar-blank-outline"
          title="No visits today"
          message="Visits booked for today appear here."
          action={booking}
        />
      }
    />
  );
}

import { formatDate } from '@chicory/domain/dates';
import {
  EmptyState,
  List,
  Pill,
  Row,
  SectionLabel,
} from '../../components/common';
import usePracticeTime from '../../hooks/usePracticeTime';
import useToday from '../../hooks/useToday';
import { colors } from '../../theme';
import VisitCard from '../appointments/VisitCard';
import useHolidays from './useHolidays';

function DayHeading({ date, holidays }) {
  const isToday = useToday() === date;
  const title = formatDate(date, 'dddd, MMM D');
  return (
    <Row spread wrap gap="xs">
      <SectionLabel color={isToday ? colors.brand : colors.muted}>
        {isToday ? `Today · ${title}` : title}
      </SectionLabel>
      {holidays.map(({ id, title: label }) => (
        <Pill key={id} tone="violet" label={label} />
      ))}
    </Row>
  );
}

const typeOfRow = row => (row.holidays ? 'day' : 'visit');

function renderRow({ item }) {
  return typeOfRow(item) === 'day' ? (
    <DayHeading {...item} />
  ) : (
    <VisitCard appointment={item} />
  );
}

export default function AgendaView({ dates, query, booking }) {
  const time = usePracticeTime();
  const holidaysInView = useHolidays(dates);

  const rows = dates.flatMap(date => {
    const visits = (query.data ?? []).filter(
      ({ start }) => time.dateOf(start) === date,
    );
    const holidays = holidaysInView.filter(holiday => holiday.date === date);
    const isBlank = visits.length === 0 && holidays.length === 0;
    return isBlank ? [] : [{ id: date, date, holidays }, ...visits];
  });

  return (
    <List
      key={dates[0]}
      query={query}
      items={query.data ? rows : []}
      getItemType={typeOfRow}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title="Nothing booked"
          message="There are no visits in these seven days."
          action={booking}
        />
      }
    />
  );
}

import { addDays } from '@chicory/domain/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips, Row, Screen } from '../../components/common';
import useToday from '../../hooks/useToday';
import useZoneNote from '../../hooks/useZoneNote';
import { useListAppointmentsQuery } from '../../store/appointmentsApi';
import { space } from '../../theme';
import useBookingAction from '../appointments/useBookingAction';
import AgendaView from './AgendaView';
import DayView from './DayView';
import PeriodBar from './PeriodBar';
import { datesInView, VIEWS } from './periods';
import PractitionerFilter from './PractitionerFilter';
import SwipeArea from './SwipeArea';
import usePractitionerFilter from './usePractitionerFilter';
import WeekView from './WeekView';

const VIEW_COMPONENTS = { day: DayView, week: WeekView, agenda: AgendaView };

/** Someone who has left the practice stays in view while they have visits. */
function withFormerMembers(practitioners, visits = []) {
  const people = new Map(practitioners.map(each => [each.id, each]));
  for (const { memberId, memberName } of visits) {
    people.set(memberId, { id: memberId, name: memberName });
  }
  return [...people.values()];
}

export default function CalendarScreen() {
  const today = useToday();
  const zoneNote = useZoneNote();
  const [view, setView] = useState('day');
  // While no date is chosen, the calendar follows today across midnight.
  const [chosenDate, setDate] = useState(null);
  const [returnsToToday, setReturnsToToday] = useState(0);
  const filter = usePractitionerFilter(view);
  const { memberId } = filter;
  const practitioners = filter.practitioners.filter(
    ({ id }) => !memberId || id === memberId,
  );

  const date = chosenDate ?? today;
  const dates = datesInView(view, date);
  const query = useListAppointmentsQuery({
    // A visit from the evening before can run into the first morning.
    from: addDays(dates[0], -1),
    to: dates.at(-1),
    memberId,
  });

  const step = direction => setDate(addDays(date, direction * dates.length));
  const booking = useBookingAction({ date, memberId });

  function openDay(day) {
    setDate(day);
    setView('day');
  }

  function returnToToday() {
    setDate(null);
    setReturnsToToday(returnsToToday + 1);
  }

  const ViewComponent = VIEW_COMPONENTS[view];
  return (
    <Screen
      title="Calendar"
      subtitle={zoneNote}
      secondAction={{ label: 'Today', onPress: returnToToday }}
      action={booking}
      scroll={false}
    >
      <Row spread gap="sm" style={styles.choices}>
        <Chips
          role="tab"
          label="View"
          options={VIEWS}
          value={view}
          onChange={setView}
          style={styles.views}
        />
        <PractitionerFilter {...filter} />
      </Row>
      <PeriodBar date={date} dates={dates} onStep={step} onJump={setDate} />
      <SwipeArea onStep={step}>
        <ViewComponent
          // A fresh view scrolls to the present hour.
          key={returnsToToday}
          dates={dates}
          query={{ ...query, data: query.currentData }}
          practitioners={withFormerMembers(practitioners, query.currentData)}
          onOpenDay={openDay}
          booking={booking}
        />
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { flexShrink: 1 },
  choices: { paddingHorizontal: space.gutter, paddingTop: space.xs },
});

import { MONDAY_TO_SUNDAY } from '@chicory/domain/weekdays';
import { useState } from 'react';
import { Card, EmptyState, Section } from '../../../components/common';
import DayRow from './DayRow';
import HoursSheet from './HoursSheet';
import WeekGrid from './WeekGrid';

const MONDAY_TO_FRIDAY = MONDAY_TO_SUNDAY.slice(0, 5);
const USUAL_DAY = { start: '09:00', end: '17:00', locationId: null };

export default function WeeklyHours({ memberId, hours }) {
  const [draft, setDraft] = useState(null);
  const spansOn = weekday => hours.filter(span => span.weekday === weekday);

  function addTo(weekday) {
    const last = spansOn(weekday).at(-1);
    const span = last
      ? { start: last.end, end: null, locationId: last.locationId }
      : USUAL_DAY;
    setDraft({ ...span, weekdays: [weekday] });
  }

  return (
    <>
      {hours.length === 0 ? (
        <Card>
          <EmptyState
            compact
            icon="clock-outline"
            title="No weekly hours yet"
            message="Until they are set, any time can be booked without a warning."
            action={{
              label: 'Set weekly hours',
              needsNetwork: true,
              onPress: () =>
                setDraft({ ...USUAL_DAY, weekdays: MONDAY_TO_FRIDAY }),
            }}
          />
        </Card>
      ) : (
        <Section title="Weekly hours">
          <WeekGrid hours={hours} />
          {MONDAY_TO_SUNDAY.map(weekday => (
            <DayRow
              key={weekday}
              weekday={weekday}
              spans={spansOn(weekday)}
              onAdd={() => addTo(weekday)}
              onEdit={span => setDraft({ ...span, weekdays: [weekday] })}
            />
          ))}
        </Section>
      )}
      {draft && (
        <HoursSheet
          memberId={memberId}
          draft={draft}
          stored={hours.find(span => span.id === draft.id)}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

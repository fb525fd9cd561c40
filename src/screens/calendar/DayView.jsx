import { useState } from 'react';
import { TOUCH_TARGET } from '../../theme';
import { MOST_SIDE_BY_SIDE, TARGET_MINUTES } from './grid/measures';
import TimeGrid from './grid/TimeGrid';
import { weekOf } from './periods';
import TeamStrip from './TeamStrip';
import WeekStrip from './WeekStrip';

/** A column for each practitioner, a few at a time. */
export default function DayView({
  dates: [date],
  query,
  practitioners,
  onOpenDay,
}) {
  const [turns, setTurns] = useState(0);
  const pageCount = Math.max(
    1,
    Math.ceil(practitioners.length / MOST_SIDE_BY_SIDE),
  );
  const page = turns % pageCount;
  const shown = practitioners.slice(
    page * MOST_SIDE_BY_SIDE,
    (page + 1) * MOST_SIDE_BY_SIDE,
  );

  const heading =
    practitioners.length > 1 ? (
      <TeamStrip
        practitioners={shown}
        page={page}
        pageCount={pageCount}
        onNextPage={() => setTurns(page + 1)}
      />
    ) : (
      <WeekStrip dates={weekOf(date)} chosen={date} onPick={onOpenDay} />
    );

  return (
    <TimeGrid
      heading={heading}
      columns={shown.map(practitioner => ({ date, practitioner }))}
      rulerWidth={TOUCH_TARGET}
      slotMinutes={TARGET_MINUTES}
      query={query}
    />
  );
}

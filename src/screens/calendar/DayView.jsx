import { useState } from 'react';
import { DAY_SCALE, MOST_SIDE_BY_SIDE } from './grid/measures';
import TimeGrid from './grid/TimeGrid';
import { weekOf } from './periods';
import TeamStrip from './TeamStrip';
import WeekStrip from './WeekStrip';

/** Someone who has left the practice keeps a column while they have visits. */
function withFormerMembers(practitioners, visits = []) {
  const people = new Map(practitioners.map(each => [each.id, each]));
  for (const { memberId, memberName } of visits) {
    people.set(memberId, { id: memberId, name: memberName });
  }
  return [...people.values()];
}

/** A column for each practitioner, a few at a time. */
export default function DayView({
  dates: [date],
  query,
  practitioners,
  onOpenDay,
}) {
  const [turns, setTurns] = useState(0);
  const people = withFormerMembers(practitioners, query.data);
  const pageCount = Math.max(1, Math.ceil(people.length / MOST_SIDE_BY_SIDE));
  const page = turns % pageCount;
  const shown = people.slice(
    page * MOST_SIDE_BY_SIDE,
    (page + 1) * MOST_SIDE_BY_SIDE,
  );

  const heading =
    people.length > 1 ? (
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
      scale={DAY_SCALE}
      query={query}
    />
  );
}

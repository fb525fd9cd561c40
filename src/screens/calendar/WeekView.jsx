import { useLargeText } from '../../components/common';
import TimeGrid from './grid/TimeGrid';
import WeekStrip from './WeekStrip';

// As narrow as its hours allow, which leaves each day a touch target on a small phone.
const RULER_WIDTH = 24;
const LARGE_TEXT_RULER_WIDTH = 30;

export default function WeekView({ dates, query, practitioners, onOpenDay }) {
  const rulerWidth = useLargeText() ? LARGE_TEXT_RULER_WIDTH : RULER_WIDTH;
  const practitioner =
    practitioners.length === 1 ? practitioners[0] : undefined;
  return (
    <TimeGrid
      heading={
        <WeekStrip
          dates={dates}
          onPick={onOpenDay}
          style={{ paddingLeft: rulerWidth }}
        />
      }
      columns={dates.map(date => ({ date, practitioner }))}
      team={practitioners}
      rulerWidth={rulerWidth}
      slotMinutes={60}
      query={query}
    />
  );
}

const MORNING = 8 * 60;
const MARGIN = 15;
const BEFORE_NOW = 100;

/**
 * The minute at the top of a grid that has just opened: before its first visit,
 * or today shortly before now, though never so late that no visit is in sight.
 */
export default function openingMinute(time, { dates, visits, now }) {
  const starts = visits
    .filter(({ start }) => dates.includes(time.dateOf(start)))
    .map(({ start }) => time.minutesOf(start));
  const first = starts.length > 0 ? Math.min(...starts) : MORNING;

  if (dates.some(date => date !== time.dateOf(now))) {
    return first - MARGIN;
  }
  const last = starts.length > 0 ? Math.max(...starts) : Infinity;
  const present = Math.min(time.minutesOf(now), last);
  return Math.max(first - MARGIN, present - BEFORE_NOW);
}

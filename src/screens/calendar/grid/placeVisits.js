import { placeSideBySide } from '@chicory/domain/sideBySide';
import { spansOfVisit } from '@chicory/domain/spans';
import { boxOf, TARGET_MINUTES } from './measures';

/**
 * A block for each visit that a column holds: its span and lane, the `visit`,
 * its `columnIndex`, and its `frame` on the grid. A cancelled visit has none.
 */
export default function placeVisits(time, visits, { columns, columnWidth }) {
  const spans = visits
    .filter(visit => visit.status !== 'cancelled')
    .flatMap(visit =>
      spansOfVisit(time, visit).map(({ date, from, to }) => ({
        visit,
        date,
        from,
        to: Math.max(to, from + TARGET_MINUTES),
      })),
    );

  return columns.flatMap(({ date, practitioner }, columnIndex) => {
    const inColumn = spans.filter(
      span =>
        span.date === date &&
        (!practitioner || span.visit.memberId === practitioner.id),
    );
    return placeSideBySide(inColumn).map(block => {
      const width = columnWidth / block.laneCount;
      const left = columnIndex * columnWidth + block.lane * width;
      return {
        ...block,
        columnIndex,
        frame: { ...boxOf(block), left, width },
      };
    });
  });
}

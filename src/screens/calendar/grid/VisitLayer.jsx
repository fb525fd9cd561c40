import { isOpen } from '@chicory/domain/appointmentStatus';
import { endOf, minutesLong } from '@chicory/domain/visitTimes';
import { useState } from 'react';
import useOnline from '../../../hooks/useOnline';
import usePracticeTime from '../../../hooks/usePracticeTime';
import MoveSheet from '../MoveSheet';
import Draggable from './Draggable';
import instantAt from './instantAt';
import placeVisits from './placeVisits';
import VisitBlock from './VisitBlock';

/** The grid's visits. One that was dragged waits at its new place until that is settled. */
export default function VisitLayer({ visits, grid }) {
  const time = usePracticeTime();
  const online = useOnline();
  const [move, setMove] = useState(null);
  const shown = visits.map(visit =>
    visit.id === move?.to.id ? move.to : visit,
  );

  function proposeMove(visit, { columnIndex, minute }) {
    const { date, practitioner } = grid.columns[columnIndex];
    const start = instantAt(time, date, minute);
    if (!start) {
      return false;
    }
    const to = {
      ...visit,
      start,
      end: endOf(start, minutesLong(visit)),
      memberId: practitioner?.id ?? visit.memberId,
      memberName: practitioner?.name ?? visit.memberName,
    };
    setMove({ from: visit, to });
    return true;
  }

  function whyFixed({ visit, date }) {
    if (!isOpen(visit)) {
      return 'Only a booked or confirmed visit can be moved';
    }
    if (date !== time.dateOf(visit.start)) {
      return 'Move this visit from the day it starts';
    }
    return online ? null : 'Visits cannot be moved while offline';
  }

  return (
    <>
      {placeVisits(time, shown, grid).map(block => (
        <Draggable
          // At a new place it is a new block, with no drag left on it.
          key={[block.visit.id, block.columnIndex, block.from].join()}
          block={block}
          grid={grid}
          enabled={!whyFixed(block)}
          onDrop={place => proposeMove(block.visit, place)}
        >
          <VisitBlock
            visit={block.visit}
            frame={block.frame}
            whyFixed={whyFixed(block)}
          />
        </Draggable>
      ))}
      {move && <MoveSheet {...move} onClose={() => setMove(null)} />}
    </>
  );
}

import { hasStarted } from '@chicory/domain/appointmentStatus';
import { endOf } from '@chicory/domain/visitTimes';
import { useWatch } from 'react-hook-form';
import {
  Column,
  DateField,
  FieldPair,
  Text,
  TimeField,
} from '../../../components/common';
import useNow from '../../../hooks/useNow';
import usePracticeTime from '../../../hooks/usePracticeTime';
import useZoneNote from '../../../hooks/useZoneNote';
import FreeTimes from './FreeTimes';

export default function WhenFields({ appointmentId, durationMin }) {
  const time = usePracticeTime();
  const now = useNow();
  const zoneNote = useZoneNote();
  const [date, startTime] = useWatch({ name: ['date', 'startTime'] });
  const start = startTime && time.toInstant(date, startTime);

  const facts = [
    durationMin && `${durationMin} min`,
    durationMin && start && `Ends at ${time.timeOf(endOf(start, durationMin))}`,
    start && hasStarted({ start }, now) && 'This time has passed',
    zoneNote,
  ].filter(Boolean);

  return (
    <>
      <Column gap="xs">
        <FieldPair widths={[160, 110]}>
          <DateField name="date" label="Date" />
          <TimeField name="startTime" label="Start time" />
        </FieldPair>
        {facts.length > 0 && (
          <Text variant="supporting">{facts.join(' · ')}</Text>
        )}
      </Column>
      <FreeTimes appointmentId={appointmentId} chosen={start} />
    </>
  );
}

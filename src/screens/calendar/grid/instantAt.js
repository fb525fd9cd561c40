import { fromMinutes } from '@chicory/domain/dates';
import { SKIPPED_TIME } from '@chicory/domain/schemas/appointments';
import { toast } from '../../../components/common';

/** The instant at a place on the grid. Where the clocks skip it, says so and gives null. */
export default function instantAt(time, date, minute) {
  const instant = time.toInstant(date, fromMinutes(minute));
  if (!instant) {
    toast.info(SKIPPED_TIME);
  }
  return instant;
}

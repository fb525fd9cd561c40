import { addDays } from '@chicory/domain/dates';
import { findFreeTimes, SEARCH_DAYS } from '@chicory/domain/freeTimes';
import { minutesFor } from '@chicory/domain/visitTimes';
import { findParts } from './parts.js';
import { getAppointment } from './queries.js';
import { loadSchedule } from './schedule.js';

export async function listFreeTimes(db, actor, query) {
  const { time, now } = actor;
  const { memberId, locationId, appointmentId, from } = query;
  const { service, location } = await findParts(db, actor, query);
  const moved =
    appointmentId && (await getAppointment(db, actor, appointmentId));

  const start = from > time.dateOf(now) ? time.startOfDay(from) : now;
  const end = time.startOfDay(addDays(time.dateOf(start), SEARCH_DAYS));
  const schedule = await loadSchedule(db, actor, { memberId, start, end });
  const wanted = {
    id: appointmentId,
    durationMin: minutesFor(service, moved),
    locationId,
    isVirtual: location.isVirtual,
  };
  return { starts: findFreeTimes(time, schedule, wanted, start) };
}

import { repeatStarts } from '@chicory/domain/repeats';
import { endOf } from '@chicory/domain/visitTimes';
import { sql } from 'drizzle-orm';
import { claimId } from '../database/claimId.js';
import { prepared } from '../database/prepared.js';
import { invalid } from '../http/errors.js';
import { listClashes, refuseClashes } from './clashes.js';
import { lockParts, refuseRetiredParts } from './parts.js';
import { getAppointment } from './queries.js';
import { recordDeed } from './record.js';
import { appointments } from './tables.js';

const insertVisit = prepared('insert_visit', db =>
  db
    .insert(appointments)
    .values({
      id: sql.placeholder('id'),
      practiceId: sql.placeholder('practiceId'),
      clientId: sql.placeholder('clientId'),
      memberId: sql.placeholder('memberId'),
      serviceId: sql.placeholder('serviceId'),
      locationId: sql.placeholder('locationId'),
      start: sql.placeholder('start'),
      end: sql.placeholder('end'),
      noteToClient: sql.placeholder('noteToClient'),
      source: sql.placeholder('source'),
      seriesId: sql.placeholder('seriesId'),
    })
    .returning(),
);

/** Books one visit, or a whole series or none of it. Gives the first visit. */
export async function bookAppointment(tx, actor, { acceptClashes, ...input }) {
  if (!(await claimId(tx, actor, 'appointment', input))) {
    return getAppointment(tx, actor, input.id);
  }
  const { id, repeat, ...fields } = input;
  const parts = await lockParts(tx, actor, fields);
  refuseRetiredParts(parts, Object.keys(fields));

  const { starts, clockChanges } = planStarts(actor.time, fields.start, repeat);
  const visits = starts.map(start => ({
    source: 'app',
    noteToClient: null,
    ...fields,
    practiceId: actor.practiceId,
    seriesId: repeat ? id : null,
    start: new Date(start),
    end: endOf(start, parts.service.durationMin),
  }));
  const clashes = await listClashes(tx, actor, parts, visits);
  refuseClashes(actor, [...clashes, ...clockChanges], acceptClashes);

  const [first, ...following] = visits;
  const [visit] = await insertVisit(tx, { ...first, id });
  if (following.length > 0) {
    await tx.insert(appointments).values(following);
  }
  await recordDeed(tx, actor, 'create', visit);
  return withNames(visit, parts);
}

function planStarts(time, firstStart, repeat) {
  if (!repeat) {
    return { starts: [firstStart], clockChanges: [] };
  }
  const dates = repeatStarts(time, firstStart, repeat);
  const starts = dates.flatMap(({ start }) => start ?? []);
  if (starts.length === 0) {
    throw invalid({ 'repeat.skipDates': 'Keep at least one date' });
  }
  const message = `The clocks skip ${time.timeOf(firstStart)} that day.`;
  const clockChanges = dates
    .filter(({ start }) => start === null)
    .map(({ date }) => ({ kind: 'clockChange', date, message }));
  return { starts, clockChanges };
}

function withNames(visit, { practitioner, client, service, location }) {
  return {
    ...visit,
    clientName: client.name,
    memberName: practitioner.name,
    serviceName: service.name,
    locationName: location.name,
    isVirtual: location.isVirtual,
    videoRoomId: null,
  };
}

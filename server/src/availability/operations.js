import { datesIn } from '@chicory/domain/dates';
import { can } from '@chicory/domain/permissions';
import { WEEKDAY_NAMES } from '@chicory/domain/weekdays';
import { and, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { checkChoice, LOCATION } from '../catalog/queries.js';
import { claimId } from '../database/claimId.js';
import { announce } from '../database/database.js';
import {
  forbidden,
  notFound,
  refused,
  requireVersion,
} from '../http/errors.js';
import { lockMember } from '../members/queries.js';
import { availability, availabilityExceptions } from './tables.js';

export async function addHours(tx, actor, input) {
  const { id, memberId = actor.id, weekdays, ...span } = input;
  await lockSchedule(tx, actor, memberId);
  if (!(await claimId(tx, actor, 'hours', input))) {
    return;
  }
  await checkChoice(tx, actor, LOCATION, span.locationId);
  await checkNoOverlap(tx, actor, { ...span, memberId, weekdays });

  const { practiceId } = actor;
  await tx.insert(availability).values(
    [...new Set(weekdays)].map(weekday => ({
      ...span,
      practiceId,
      memberId,
      weekday,
    })),
  );
  await recordChange(tx, actor, 'availability.addHours', memberId);
}

export async function updateHours(tx, actor, id, { version, ...span }) {
  const hours = await lockHours(tx, actor, id);
  const { memberId, weekday } = hours;
  requireVersion(hours, version);
  await checkChoice(tx, actor, LOCATION, span.locationId, hours.locationId);
  await checkNoOverlap(tx, actor, {
    ...span,
    id,
    memberId,
    weekdays: [weekday],
  });

  const [updated] = await tx
    .update(availability)
    .set(span)
    .where(eq(availability.id, id))
    .returning();
  await recordChange(tx, actor, 'availability.updateHours', memberId);
  return updated;
}

export async function removeHours(tx, actor, id) {
  const { memberId } = await lockHours(tx, actor, id);
  await tx.delete(availability).where(eq(availability.id, id));
  await recordChange(tx, actor, 'availability.removeHours', memberId);
}

export async function addException(tx, actor, input) {
  const { id, memberId = actor.id, date, lastDate, ...change } = input;
  await lockSchedule(tx, actor, memberId);
  if (!(await claimId(tx, actor, 'exception', input))) {
    return;
  }

  await tx.insert(availabilityExceptions).values(
    datesIn({ from: date, to: lastDate ?? date }).map(day => ({
      ...change,
      groupId: id,
      practiceId: actor.practiceId,
      memberId,
      date: day,
    })),
  );
  await recordChange(tx, actor, 'availability.addException', memberId);
}

export async function removeException(tx, actor, groupId) {
  const inGroup = and(
    eq(availabilityExceptions.practiceId, actor.practiceId),
    eq(availabilityExceptions.groupId, groupId),
  );
  const [exception] = await tx
    .select()
    .from(availabilityExceptions)
    .where(inGroup)
    .limit(1);
  if (!exception) {
    throw notFound('exception');
  }
  await lockSchedule(tx, actor, exception.memberId);
  await tx.delete(availabilityExceptions).where(inGroup);
  await recordChange(
    tx,
    actor,
    'availability.removeException',
    exception.memberId,
  );
}

/** Everyone keeps their own schedule, and an admin anyone's. */
async function lockSchedule(tx, actor, memberId) {
  await lockMember(tx, actor, memberId);
  if (memberId !== actor.id && !can(actor, 'managePractice')) {
    throw forbidden('Only an admin can change a colleague’s availability.');
  }
}

async function lockHours(tx, actor, id) {
  const [hours] = await tx
    .select()
    .from(availability)
    .where(
      and(
        eq(availability.id, id),
        eq(availability.practiceId, actor.practiceId),
      ),
    )
    .for('update');
  if (!hours) {
    throw notFound('span of hours');
  }
  await lockSchedule(tx, actor, hours.memberId);
  return hours;
}

async function checkNoOverlap(
  tx,
  actor,
  { id, memberId, weekdays, start, end },
) {
  const week = await tx
    .select()
    .from(availability)
    .where(
      and(
        eq(availability.practiceId, actor.practiceId),
        eq(availability.memberId, memberId),
      ),
    );
  const other = week.find(
    hours =>
      hours.id !== id &&
      weekdays.includes(hours.weekday) &&
      hours.start < end &&
      start < hours.end,
  );
  if (other) {
    throw refused(
      'hours_overlap',
      `These hours overlap ${other.start}–${other.end} on ${WEEKDAY_NAMES[other.weekday]}.`,
    );
  }
}

async function recordChange(tx, actor, action, memberId) {
  await audit(tx, actor, action, memberId);
  announce(tx, actor, { kind: 'availability', id: memberId });
}

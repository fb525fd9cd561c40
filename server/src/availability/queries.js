import { addDays } from '@chicory/domain/dates';
import { and, eq, gte, sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { availability, availabilityExceptions } from './tables.js';

// Past exceptions only shade the calendar, so the reply need not grow with the years.
const PAST_EXCEPTION_DAYS = 92;

const selectHours = prepared('list_practice_hours', db =>
  db
    .select()
    .from(availability)
    .where(eq(availability.practiceId, sql.placeholder('practiceId')))
    .orderBy(availability.weekday, availability.start),
);

const selectExceptions = prepared('list_practice_exceptions', db =>
  db
    .select()
    .from(availabilityExceptions)
    .where(
      and(
        eq(availabilityExceptions.practiceId, sql.placeholder('practiceId')),
        gte(availabilityExceptions.date, sql.placeholder('since')),
      ),
    )
    .orderBy(availabilityExceptions.date, availabilityExceptions.start),
);

export async function getAvailability(db, { practiceId, time, now }) {
  const since = addDays(time.dateOf(now), -PAST_EXCEPTION_DAYS);
  return {
    hours: await selectHours(db, { practiceId }),
    exceptions: await selectExceptions(db, { practiceId, since }),
  };
}

import { z } from 'zod';
import { daysBetween } from '../dates.js';
import { blankable, clockTime, id, plainDate, version } from './common.js';

const LONGEST_EXCEPTION_DAYS = 92;

const weekday = z.int().min(0).max(6);

/** A time picker has no 24:00, so an end at midnight arrives as 00:00. */
const endTime = clockTime.overwrite(time =>
  time === '00:00' ? '24:00' : time,
);

const endsAfterStart = z.refine(
  ({ start, end }) => !start || !end || start < end,
  {
    path: ['end'],
    error: 'Choose an end after the start',
  },
);

const span = z.object({
  start: clockTime,
  end: endTime,
  locationId: blankable(id).optional(),
});

const spanOnDays = span.extend({
  weekdays: z.array(weekday).min(1, 'Choose at least one day').max(7),
});

/** Whose it is: the sender's own, unless `memberId` names a colleague. */
const created = { id, memberId: id.optional() };

export const hoursFields = spanOnDays.check(endsAfterStart);
export const newHours = spanOnDays.extend(created).check(endsAfterStart);
export const hoursChanges = span.extend({ version }).check(endsAfterStart);

/** One date, or each date to `lastDate`. Time off with no times takes the whole day. */
export const newException = z
  .object({
    ...created,
    date: plainDate,
    lastDate: blankable(plainDate).default(null),
    available: z.boolean(),
    start: blankable(clockTime).default(null),
    end: blankable(endTime).default(null),
  })
  .check(endsAfterStart)
  .refine(({ available, start, end }) => start || !(available || end), {
    path: ['start'],
    error: 'Choose a time',
  })
  .refine(({ start, end }) => end || !start, {
    path: ['end'],
    error: 'Choose a time',
  })
  .refine(({ date, lastDate }) => !lastDate || lastDate >= date, {
    path: ['lastDate'],
    error: 'Choose a last day on or after the first',
  })
  .refine(
    ({ date, lastDate }) =>
      !lastDate || daysBetween(date, lastDate) < LONGEST_EXCEPTION_DAYS,
    {
      path: ['lastDate'],
      error: `Add at most ${LONGEST_EXCEPTION_DAYS} days at a time`,
    },
  );

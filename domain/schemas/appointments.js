import { z } from 'zod';
import { STATUSES } from '../appointmentStatus.js';
import { MAX_REPEATS, MAX_WEEKS_APART } from '../repeats.js';
import {
  blankable,
  clockTime,
  id,
  instant,
  pageQuery,
  queryFlag,
  plainDate,
  requiredText,
  text,
  version,
} from './common.js';

const MAX_REASON_LENGTH = 500;
const NEEDS_REASON = 'Give a reason for cancelling';
const COUNT_RANGE = `Book from 2 to ${MAX_REPEATS} visits`;
const WEEKS_RANGE = `Repeat every 1 to ${MAX_WEEKS_APART} weeks`;

const acceptClashes = z.boolean().default(false);
const andFollowing = z.boolean().default(false);
const optionalReason = blankable(text(MAX_REASON_LENGTH)).optional();

const repeat = z.object({
  everyWeeks: z.int().min(1, WEEKS_RANGE).max(MAX_WEEKS_APART, WEEKS_RANGE),
  count: z.int().min(2, COUNT_RANGE).max(MAX_REPEATS, COUNT_RANGE),
  skipDates: z.array(plainDate).max(MAX_REPEATS).default([]),
});

const appointmentFields = z.object({
  clientId: id,
  memberId: id,
  serviceId: id,
  locationId: id,
  start: instant,
  noteToClient: blankable(text(1000)).optional(),
});

export const SKIPPED_TIME =
  'The clocks go forward that night and skip this time';

/** The same fields as a person fills them in, on the practice's clock. */
export function bookingForm(time) {
  return appointmentFields
    .omit({ start: true })
    .extend({
      date: plainDate,
      startTime: clockTime,
      everyWeeks: repeat.shape.everyWeeks.or(z.literal(0)).optional(),
      count: repeat.shape.count.optional(),
    })
    .transform(({ date, startTime, ...fields }) => ({
      ...fields,
      start: time.toInstant(date, startTime),
    }))
    .refine(({ start }) => start !== null, {
      path: ['startTime'],
      error: SKIPPED_TIME,
    });
}

export const newAppointment = appointmentFields.extend({
  id,
  repeat: repeat.optional(),
  acceptClashes,
});

export const appointmentChanges = appointmentFields
  .omit({ clientId: true })
  .partial()
  .extend({ version, acceptClashes });

export const cancellation = z.object({
  cancelReason: requiredText(MAX_REASON_LENGTH, NEEDS_REASON),
  andFollowing,
});

export const statusChange = z
  .object({
    status: z.enum(STATUSES),
    version,
    cancelReason: optionalReason,
    andFollowing,
    acceptClashes,
  })
  .refine(change => change.status !== 'cancelled' || change.cancelReason, {
    path: ['cancelReason'],
    error: NEEDS_REASON,
  });

export const clientNotice = z.object({ andFollowing });

export const appointmentQuery = pageQuery
  .extend({
    from: plainDate.optional(),
    to: plainDate.optional(),
    memberId: id.optional(),
    locationId: id.optional(),
    open: queryFlag,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last date cannot be before the first',
  });

export const clientVisitsQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'history']),
});

export const freeTimesQuery = appointmentFields
  .pick({ memberId: true, serviceId: true, locationId: true })
  .extend({
    from: plainDate.optional(),
    /** A visit that is being moved, and so is not in its own way. */
    appointmentId: id.optional(),
  });

// What the platform sends has no `acceptClashes`: it can override nothing.
const source = z.enum(['client', 'web']).default('client');

export const platformBooking = appointmentFields.extend({ id, source });
export const platformReschedule = z.object({ start: instant, source });
export const platformCancellation = z.object({
  cancelReason: optionalReason,
  source,
});

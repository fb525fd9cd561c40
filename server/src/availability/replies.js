import { z } from 'zod';

export const hoursReply = z.object({
  id: z.string(),
  memberId: z.string(),
  weekday: z.int(),
  start: z.string(),
  end: z.string(),
  locationId: z.string().nullable(),
  version: z.int(),
});

const exceptionReply = z.object({
  id: z.string(),
  groupId: z.string(),
  memberId: z.string(),
  date: z.string(),
  available: z.boolean(),
  start: z.string().nullable(),
  end: z.string().nullable(),
});

export const availabilityReply = z.object({
  hours: z.array(hoursReply),
  exceptions: z.array(exceptionReply),
});

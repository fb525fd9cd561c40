import { z } from 'zod';

const entry = z.object({ id: z.string(), version: z.int() });
const namedEntry = entry.extend({ name: z.string(), active: z.boolean() });

export const serviceReply = namedEntry.extend({
  durationMin: z.int(),
  price: z.string(),
  taxRateId: z.string().nullable(),
});

export const locationReply = namedEntry.extend({
  address: z.string().nullable(),
  isVirtual: z.boolean(),
});

export const taxRateReply = namedEntry.extend({ percent: z.string() });

export const holidayReply = entry.extend({
  date: z.string(),
  label: z.string(),
  locationId: z.string().nullable(),
});

export const removalReply = z.object({ retired: z.boolean() });

import { z } from 'zod';

export const clientReply = z.object({
  id: z.string(),
  practiceId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  dob: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  emergencyContact: z.string().nullable(),
  primaryPractitionerId: z.string().nullable(),
  archived: z.boolean(),
  version: z.number(),
});

export const deletionReply = z.object({ archived: z.boolean() });

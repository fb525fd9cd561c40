import { z } from 'zod';

export const activityReply = z.object({
  id: z.number(),
  practiceId: z.string(),
  type: z.string(),
  refType: z.string(),
  refId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  createdAt: z.date(),
});

import { z } from 'zod';

export const taskReply = z.object({
  id: z.string(),
  memberId: z.string(),
  title: z.string(),
  dueAt: z.string(),
  doneAt: z.date().nullable(),
  linkType: z.string().nullable(),
  linkId: z.string().nullable(),
  clientName: z.string().nullable(),
  auto: z.boolean(),
  version: z.number(),
});

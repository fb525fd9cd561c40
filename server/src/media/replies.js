import { z } from 'zod';

export const fileReply = z.object({
  key: z.string(),
  mime: z.string(),
  size: z.number(),
});

export const uploadReply = fileReply.extend({
  received: z.number(),
  complete: z.boolean(),
});

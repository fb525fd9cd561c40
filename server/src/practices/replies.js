import { ROLES } from '@chicory/domain/permissions';
import { z } from 'zod';

export const practiceReply = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
});

export const platformMemberReply = z.object({
  id: z.string(),
  practiceId: z.string(),
  userId: z.string(),
  role: z.enum(ROLES),
  scribeEnabled: z.boolean(),
  seesAllClients: z.boolean(),
  active: z.boolean(),
  version: z.number(),
});

import { ROLES } from '@chicory/domain/permissions';
import { z } from 'zod';
import { practiceReply } from '../practices/replies.js';

export const tokensReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const profileReply = z.object({
  user: z.object({ id: z.string(), name: z.string(), email: z.string() }),
  memberships: z.array(
    z.object({
      member: z.object({
        id: z.string(),
        role: z.enum(ROLES),
        scribeEnabled: z.boolean(),
        seesAllClients: z.boolean(),
        title: z.string().nullable(),
        registrationNumber: z.string().nullable(),
        version: z.number(),
      }),
      practice: practiceReply.extend({
        offsets: z.array(z.object({ from: z.number(), minutes: z.number() })),
      }),
    }),
  ),
});

import { ROLES } from '@chicory/domain/permissions';
import { z } from 'zod';

export const teamMemberReply = z.object({
  id: z.string(),
  practiceId: z.string(),
  userId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  scribeEnabled: z.boolean(),
  seesAllClients: z.boolean(),
  active: z.boolean(),
  title: z.string().nullable(),
  registrationNumber: z.string().nullable(),
  version: z.int(),
});

const openItems = z.object({
  total: z.int(),
  first: z.array(
    z.object({ id: z.string(), clientName: z.string(), at: z.date() }),
  ),
});

export const openWorkReply = z.object({
  visits: openItems,
  unsignedNotes: openItems,
});

export const inviteReply = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['sending', 'sent', 'failed', 'expired']),
  expiresAt: z.date(),
});

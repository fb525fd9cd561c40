import { z } from 'zod';
import { videoRoomStatus } from './tables.js';

export const roomReply = z.object({
  id: z.string(),
  appointmentId: z.string().nullable(),
  visitStart: z.date().nullable(),
  clientId: z.string(),
  clientName: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  providerRoomId: z.string(),
  status: z.enum(videoRoomStatus.enumValues),
  waitingCount: z.int(),
  startedAt: z.date().nullable(),
  shareUrl: z.string().nullable(),
});

export const entryReply = z.object({ id: z.string(), shareUrl: z.string() });

export const tokenReply = z.object({ token: z.string() });

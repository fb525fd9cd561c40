import { z } from 'zod';
import { fileReply } from '../media/replies.js';
import { senderType } from './tables.js';

export const messageReply = z.object({
  id: z.string(),
  threadClientId: z.string(),
  position: z.number(),
  senderType: z.enum(senderType.enumValues),
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  body: z.string(),
  attachments: z.array(fileReply.extend({ name: z.string().nullable() })),
  createdAt: z.date(),
  readAt: z.date().nullable(),
});

export const threadReply = z.object({
  clientId: z.string(),
  clientName: z.string(),
  unreadCount: z.number(),
  lastMessage: messageReply,
});

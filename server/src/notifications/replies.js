import { NOTIFICATION_EVENTS } from '@chicory/domain/notifications';
import { z } from 'zod';

const channels = z.object({
  push: z.boolean(),
  email: z.boolean(),
  sms: z.boolean(),
});

export const preferencesReply = z.object({
  phone: z.string().nullable(),
  events: z.array(channels.extend({ event: z.enum(NOTIFICATION_EVENTS) })),
  /** Which channels this server has an address for. */
  isSetUp: channels,
});

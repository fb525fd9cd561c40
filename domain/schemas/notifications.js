import { z } from 'zod';
import { dialLinkOf } from '../dialLink.js';
import { CHANNELS, NOTIFICATION_EVENTS } from '../notifications.js';
import { blankable, phone } from './common.js';

export const preferenceChange = z.object({
  event: z.enum(NOTIFICATION_EVENTS),
  channel: z.enum(CHANNELS),
  enabled: z.boolean(),
});

const dialable = phone.transform(number =>
  dialLinkOf(number).replace('tel:', ''),
);

export const textNumber = z.object({ phone: blankable(dialable) });

import { z } from 'zod';
import { id } from './common.js';

/** How long a link outlasts the latest of its room's opening, its visit's end and the call's start. */
export const LINK_HOURS = 6;

export const newVideoRoom = z
  .object({ id, appointmentId: id.nullish(), clientId: id.nullish() })
  .refine(room => room.appointmentId || room.clientId, {
    path: ['clientId'],
    message: 'Choose a client or a visit',
  });

export const linkMessage = z.object({ messageId: id });

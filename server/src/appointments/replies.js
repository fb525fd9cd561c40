import { z } from 'zod';
import { appointmentSource, appointmentStatus } from './tables.js';

const source = z.enum(appointmentSource.enumValues);

export const appointmentReply = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  serviceId: z.string(),
  serviceName: z.string(),
  locationId: z.string(),
  locationName: z.string(),
  isVirtual: z.boolean(),
  start: z.date(),
  end: z.date(),
  status: z.enum(appointmentStatus.enumValues),
  cancelReason: z.string().nullable(),
  noteToClient: z.string().nullable(),
  source,
  changeSource: source.nullable(),
  seriesId: z.string().nullable(),
  videoRoomId: z.string().nullable(),
  version: z.number(),
});

export const freeTimesReply = z.object({ starts: z.array(z.string()) });

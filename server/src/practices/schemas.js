import { ROLES } from '@chicory/domain/permissions';
import { newPassword } from '@chicory/domain/schemas/auth';
import { email, id, requiredText } from '@chicory/domain/schemas/common';
import { z } from 'zod';
import { isKnownZone } from './zones.js';

export const practiceParams = z.object({ practiceId: id });
export const practiceRecordParams = practiceParams.extend({ id });

export const newPractice = z.object({
  name: requiredText(200, 'Enter a name'),
  timezone: z
    .string()
    .max(64)
    .refine(isKnownZone, 'Use a time zone like America/Toronto'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a currency code like CAD'),
});

export const newMember = z.object({
  email,
  name: requiredText(200, 'Enter a name'),
  password: newPassword,
  role: z.enum(ROLES),
  scribeEnabled: z.boolean().default(false),
  seesAllClients: z.boolean().default(false),
});

export const scribeSwitch = z.object({ scribeEnabled: z.boolean() });

import { z } from 'zod';
import {
  blankable,
  email,
  id,
  pageQuery,
  personName,
  phone,
  plainDate,
  queryFlag,
  text,
  version,
} from './common.js';

const clientFields = z.object({
  firstName: personName(100, 'Enter a first name'),
  lastName: personName(100, 'Enter a last name'),
  dob: blankable(plainDate).optional(),
  email: blankable(email).optional(),
  phone: blankable(phone).optional(),
  address: blankable(text(500)).optional(),
  emergencyContact: blankable(text(500)).optional(),
  primaryPractitionerId: blankable(id).optional(),
});

export const newClient = clientFields.extend({ id });

export const clientChanges = clientFields
  .extend({ archived: z.boolean() })
  .partial()
  .extend({ version });

export const clientQuery = pageQuery.extend({
  q: text(200).default(''),
  archived: queryFlag,
});

export const namesakeQuery = clientFields
  .pick({ firstName: true, lastName: true })
  .extend({ dob: plainDate });

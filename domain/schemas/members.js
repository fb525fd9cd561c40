import { z } from 'zod';
import { ROLES } from '../permissions.js';
import { INVITED_ROLES } from '../team.js';
import { newPassword } from './auth.js';
import { blankable, email, id, personName, text, version } from './common.js';

export const profileFields = z.object({
  title: blankable(text(100)),
  registrationNumber: blankable(text(50)),
});

export const memberChanges = profileFields
  .extend({
    role: z.enum(ROLES),
    seesAllClients: z.boolean(),
    active: z.boolean(),
  })
  .partial()
  .extend({ version });

export const newInvite = z.object({
  id,
  email,
  role: z.enum(INVITED_ROLES, 'Choose a role'),
});

export const newAccount = z
  .object({
    name: personName(200, 'Enter your name'),
    password: newPassword,
    passwordAgain: z.string(),
  })
  .refine(({ password, passwordAgain }) => password === passwordAgain, {
    path: ['passwordAgain'],
    error: 'The two passwords are not the same',
  });

import { z } from 'zod';
import { email } from './common.js';

/** Where the browser hands a single sign-on back to the app. */
export const SIGN_ON_RETURN_URL = 'chicory://sign-in';

const MAX_PASSWORD_LENGTH = 200;

const password = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPassword = password.min(8, 'Use at least 8 characters');

export const credentials = z.object({
  email,
  password: password.min(1, 'Enter your password'),
});

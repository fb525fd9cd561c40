import { z } from 'zod';
import { dialLinkOf } from '../dialLink.js';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 1000;

// What is left of an emoji when a field cuts text at its limit.
const HALF_CHARACTERS = /\p{Cs}/gu;
// Phones wrap an address copied from the contacts in direction marks.
const INVISIBLE_MARKS = /\p{Cf}/gu;
// The same, less the joiners that Persian and Indic names are spelled with.
const PASTED_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const id = z.uuid('Choose one').toLowerCase();
export const version = z.int32().min(1);
export const idParams = z.object({ id });

/** Trimmed text that PostgreSQL can store. It may be empty. */
export function text(maxLength) {
  return z
    .string('Enter some text')
    .overwrite(value => value.replace(HALF_CHARACTERS, ''))
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      value => !value.includes('\0'),
      'Remove the hidden control character',
    );
}

export function requiredText(maxLength, message) {
  return text(maxLength).min(1, message);
}

/** A person's name, with single spaces and none of the marks that a paste brings. */
export function personName(maxLength, message) {
  return text(maxLength)
    .overwrite(value => value.replace(PASTED_MARKS, '').replace(/\s+/g, ' '))
    .trim()
    .min(1, message);
}

/** Lets a field be left blank in a form, which stores null. */
export function blankable(schema) {
  return z.preprocess(
    value => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );
}

export const email = text(254)
  .overwrite(value => value.replace(INVISIBLE_MARKS, '').trim())
  .overwrite(value => value.replaceAll('’', "'"))
  .toLowerCase()
  .regex(
    /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/,
    'Enter an email like name@example.com',
  );

export const phone = text(40).refine(
  value => dialLinkOf(value) !== null,
  'Enter a phone number of 7 to 15 digits',
);

export const plainDate = z.iso
  .date('Enter a date that exists')
  .refine(
    date => date >= '1900' && date < '2100',
    'Choose a year from 1900 to 2099',
  );

export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .refine(
    value => value >= '2000' && value < '2100',
    'Choose a year from 2000 to 2099',
  );

export const clockTime = z
  .string('Choose a time')
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Choose a time');

export const queryFlag = z
  .enum(['true', 'false'], 'Use true or false')
  .pipe(z.stringbool())
  .default(false);

export const pageQuery = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

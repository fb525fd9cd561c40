import { id, requiredText, text } from '@chicory/domain/schemas/common';
import { z } from 'zod';

const MAX_PARTS = 200;

const value = z.union([text(10_000), z.number(), z.boolean(), z.null()]);
/** Labelled values, such as a medicine's name and dose. */
const group = z
  .record(text(500), value)
  .refine(
    values => Object.keys(values).length <= MAX_PARTS,
    `Send at most ${MAX_PARTS} labelled values`,
  )
  .meta({ maxProperties: MAX_PARTS });
const list = z.array(z.union([value, group])).max(MAX_PARTS);

const answer = z.union(
  [value, list, group],
  'Send text of up to 10,000 characters, a number, true or false, labelled values, or a list of these',
);

export const newIntakeForm = z.object({
  id,
  clientId: id,
  title: requiredText(200, 'Enter a title'),
  answers: z
    .array(
      z.object({
        question: requiredText(1000, 'Enter the question'),
        answer: answer.default(null),
      }),
    )
    .max(300),
});

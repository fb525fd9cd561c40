import { z } from 'zod';
import {
  id,
  pageQuery,
  queryFlag,
  requiredText,
  text,
  version,
} from './common.js';

const MAX_SECTIONS = 30;
const MAX_NOTE_CHARACTERS = 100_000;

const TOO_LONG =
  'A note holds at most 100,000 characters. Shorten it, or move some of it to a second note.';

const sectionTitle = requiredText(120, 'Give the section a title');

function sectionsOf(section) {
  return z
    .array(section)
    .min(1, 'Add at least one section')
    .max(MAX_SECTIONS, `Use at most ${MAX_SECTIONS} sections`)
    .refine(
      sections =>
        new Set(sections.map(one => one.title)).size === sections.length,
      'Give each section its own title',
    );
}

const noteBody = sectionsOf(
  z.object({
    title: sectionTitle,
    html: z.string().max(MAX_NOTE_CHARACTERS, TOO_LONG),
  }),
).refine(
  body => body.map(one => one.html).join('').length <= MAX_NOTE_CHARACTERS,
  TOO_LONG,
);

export const newNote = z.object({
  id,
  clientId: id,
  appointmentId: id.nullable().default(null),
  templateId: id,
  body: noteBody.optional(),
});

export const noteVersion = z.object({
  version: z.coerce.number().pipe(version),
});

export const noteChanges = z.object({ version, body: noteBody });

export const noteSigning = z.object({
  version,
  reviewed: z.boolean().default(false),
});

export const noteQuery = pageQuery.extend({
  clientId: id.optional(),
  appointmentId: id.optional(),
  unsigned: queryFlag,
});

export const newAddendum = z.object({
  id,
  body: requiredText(MAX_NOTE_CHARACTERS, 'Write the addendum first'),
});

export const newTemplate = z.object({
  name: requiredText(120, 'Enter a name'),
  sections: sectionsOf(
    z.object({ title: sectionTitle, hint: text(500).default('') }),
  ),
});

export const templateChanges = newTemplate
  .extend({ active: z.boolean() })
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'Name a field to change');

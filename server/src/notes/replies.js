import { z } from 'zod';
import { noteStatus } from './tables.js';

const body = z.array(z.object({ title: z.string(), html: z.string() }));

const noteDetails = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  appointmentId: z.string().nullable(),
  visitStart: z.date().nullable(),
  authorId: z.string(),
  authorName: z.string(),
  templateId: z.string(),
  templateName: z.string(),
  status: z.enum(noteStatus.enumValues),
  signedAt: z.date().nullable(),
  signature: z.string().nullable(),
  aiGenerated: z.boolean(),
  consentRecorded: z.boolean(),
  consentBy: z.string().nullable(),
  consentAt: z.date().nullable(),
  createdAt: z.date(),
  version: z.int(),
});

export const addendumReply = z.object({
  id: z.string(),
  noteId: z.string(),
  authorId: z.string(),
  body: z.string(),
  signedAt: z.date(),
  signature: z.string(),
});

export const noteReply = noteDetails.extend({
  body,
  addenda: z.array(addendumReply),
});

export const listedNoteReply = noteDetails.extend({
  preview: z.string(),
  body: body.optional(),
});

export const templateReply = z.object({
  id: z.string(),
  name: z.string(),
  sections: z.array(z.object({ title: z.string(), hint: z.string() })),
  active: z.boolean(),
});

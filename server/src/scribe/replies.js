import { z } from 'zod';
import { scribeKind, scribeStage, scribeState } from './tables.js';

export const scribeJobReply = z.object({
  id: z.string(),
  noteId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  appointmentId: z.string().nullable(),
  kind: z.enum(scribeKind.enumValues),
  audioKeys: z.array(z.string()),
  durationSec: z.number(),
  gaps: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
  state: z.enum(scribeState.enumValues),
  stage: z.enum(scribeStage.enumValues),
  progress: z.number(),
  error: z.string().nullable(),
  consentAt: z.date(),
  createdAt: z.date(),
});

const statement = z.object({
  text: z.string(),
  flags: z.array(
    z.object({
      kind: z.enum(['unsupported', 'number', 'side']),
      message: z.string(),
    }),
  ),
  passageIds: z.array(z.string()),
});

export const evidenceReply = z.object({
  sections: z.array(
    z.object({ title: z.string(), statements: z.array(statement) }),
  ),
  passages: z.array(
    z.object({
      id: z.string(),
      startMs: z.number(),
      endMs: z.number(),
      text: z.string(),
    }),
  ),
});

import { z } from 'zod';
import { MAX_RECORDING_FILES, MAX_RECORDING_SEC } from '../scribe.js';
import { id, instant, pageQuery } from './common.js';

const audioKeys = z
  .array(id)
  .min(1, 'Nothing was recorded')
  .max(MAX_RECORDING_FILES, 'This recording has too many parts')
  .refine(keys => new Set(keys).size === keys.length, 'List each part once');

export const newScribeJob = z
  .object({
    id,
    clientId: id,
    appointmentId: id.nullish(),
    templateId: id.nullish(),
    kind: z.enum(Object.keys(MAX_RECORDING_SEC)),
    audioKeys,
    durationSec: z.int32().min(0),
    consentAt: instant.nullish(),
  })
  .refine(job => job.durationSec <= MAX_RECORDING_SEC[job.kind], {
    path: ['durationSec'],
    error: 'This recording is longer than the scribe allows',
  });

export const scribeJobQuery = pageQuery.extend({
  appointmentId: id.optional(),
  noteId: id.optional(),
});

export const discardedAudio = z.object({ audioKeys });

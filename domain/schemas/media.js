import { z } from 'zod';
import { id } from './common.js';

const MAX_DECLARED_BYTES = 2 ** 40;

const byteCount = z.coerce.number().int().min(0).max(MAX_DECLARED_BYTES);

// A type or size that is not allowed gets its own refusal, so both pass here.
export const chunkQuery = z.object({
  key: id,
  mime: z.string().max(100),
  size: byteCount.min(1, 'This file is empty'),
  offset: byteCount.default(0),
});

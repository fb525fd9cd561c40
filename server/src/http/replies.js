import { z } from 'zod';

export const pageOf = item =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** For a 204. */
export const noContent = z.undefined();

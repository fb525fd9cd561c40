import { z } from 'zod';

const attempt = z.int32().min(1);

/** All that one side of a call may send the other through the server. */
export const signalSchema = z.union([
  z.object({
    attempt,
    description: z.object({
      type: z.enum(['offer', 'answer']),
      sdp: z.string().max(64_000),
    }),
  }),
  z.object({
    attempt,
    candidate: z.object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(64).nullish(),
      sdpMLineIndex: z.int().min(0).max(64).nullish(),
    }),
  }),
]);

import { z } from 'zod';

/** Without the answers, so that the front desk may see it. */
export const intakeSummaryReply = z.object({
  id: z.string(),
  clientId: z.string(),
  title: z.string(),
  submittedAt: z.date(),
  reviewedBy: z.string().nullable(),
  reviewedAt: z.date().nullable(),
});

export const intakeFormReply = intakeSummaryReply.extend({
  clientName: z.string(),
  reviewerName: z.string().nullable(),
  answers: z.array(z.object({ question: z.string(), answer: z.unknown() })),
});

import { z } from 'zod';
import {
  id,
  instant,
  pageQuery,
  queryFlag,
  plainDate,
  requiredText,
  version,
} from './common.js';

const taskFields = z.object({
  title: requiredText(200, 'Say what needs doing'),
  dueAt: plainDate,
});

export const newTask = taskFields
  .extend({
    id,
    linkType: z.enum(['client', 'thread', 'appointment']).nullish(),
    linkId: id.nullish(),
  })
  .refine(task => Boolean(task.linkType) === Boolean(task.linkId), {
    path: ['linkId'],
    error: 'A link needs both its type and its id',
  });

/** `done` sets or clears `doneAt` by the server's clock. */
export const taskChanges = taskFields
  .extend({ doneAt: instant.nullable(), done: z.boolean() })
  .partial()
  .extend({ version });

export const taskQuery = pageQuery.extend({
  done: queryFlag,
});

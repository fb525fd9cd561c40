import { z } from 'zod';
import {
  id,
  pageQuery,
  queryFlag,
  plainDate,
  requiredText,
  version,
} from './common.js';

export const newTask = z
  .object({
    id,
    title: requiredText(200, 'Say what needs doing'),
    dueAt: plainDate,
    linkType: z.enum(['client', 'thread', 'appointment']).nullish(),
    linkId: id.nullish(),
  })
  .refine(task => Boolean(task.linkType) === Boolean(task.linkId), {
    path: ['linkId'],
    error: 'A link needs both its type and its id',
  });

export const taskChanges = z.object({ done: z.boolean(), version });

export const taskQuery = pageQuery.extend({
  done: queryFlag,
});

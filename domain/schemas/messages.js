import { z } from 'zod';
import { id, pageQuery, queryFlag, text } from './common.js';

export const MAX_BODY_LENGTH = 5000;
export const MAX_ATTACHMENTS = 5;
export const MAX_FILE_NAME_LENGTH = 400;

export const TOO_MANY_ATTACHMENTS = `A message can have at most ${MAX_ATTACHMENTS} attachments.`;

const attachment = z.object({
  key: id,
  name: text(MAX_FILE_NAME_LENGTH).nullable().default(null),
});

export const newMessage = z
  .object({
    id,
    body: text(MAX_BODY_LENGTH).default(''),
    attachments: z
      .array(attachment)
      .max(MAX_ATTACHMENTS, TOO_MANY_ATTACHMENTS)
      .default([]),
  })
  .refine(({ body, attachments }) => body !== '' || attachments.length > 0, {
    path: ['body'],
    message: 'Write a message or attach a file',
  });

/** Names the last message that was seen, so a later one stays unread. */
export const readMark = z.object({ position: z.int32().min(1) });

export const threadQuery = pageQuery.extend({
  unread: queryFlag,
});

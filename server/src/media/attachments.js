import { and, eq, sql } from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { notFound } from '../http/errors.js';
import { media } from './tables.js';

const selectAttachment = preparedInScope('select_attachment', (db, actor) =>
  db
    .select()
    .from(media)
    .where(
      and(
        eq(media.key, sql.placeholder('key')),
        eq(media.ownerType, 'message'),
        eq(media.practiceId, actor.practiceId),
        seesClient(actor, media.clientId),
      ),
    ),
);

/** A file of a message that the actor can read. Audio is the scribe's to serve. */
export async function requireAttachment(db, actor, key) {
  const [file] = await selectAttachment(db, actor, { key });
  if (!file) {
    throw notFound('file');
  }
  return file;
}

export async function requireAttachmentOfClient(db, actor, clientId, key) {
  const file = await requireAttachment(db, actor, key);
  if (file.clientId !== clientId) {
    throw notFound('file');
  }
  return file;
}

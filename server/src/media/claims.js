import { ATTACHMENT_MIMES, AUDIO_MIME } from '@chicory/domain/media';
import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { refused } from '../http/errors.js';
import { queueJob } from '../jobs/queue.js';
import { media } from './tables.js';

const MIMES_BY_OWNER = { message: ATTACHMENT_MIMES, scribeJob: [AUDIO_MIME] };

/** Ties the actor's own whole uploads to a record, which then decides who sees them. */
export async function claimMedia(
  tx,
  actor,
  { keys, ownerType, ownerId, clientId },
) {
  if (keys.length === 0) {
    return [];
  }
  const claimed = await tx
    .update(media)
    .set({ ownerType, ownerId, clientId })
    .where(
      and(
        inArray(media.key, keys),
        eq(media.practiceId, actor.practiceId),
        sql`${media.uploadedBy} is not distinct from ${actor.id}`,
        isNotNull(media.storedSize),
        inArray(media.mime, MIMES_BY_OWNER[ownerType]),
        or(isNull(media.ownerId), eq(media.ownerId, ownerId)),
      ),
    )
    .returning({ key: media.key, mime: media.mime, size: media.storedSize });
  if (claimed.length !== keys.length) {
    throw refused(
      'media_missing',
      'A file did not finish uploading. Try again.',
    );
  }
  return keys.map(key => claimed.find(file => file.key === key));
}

export function deleteMedia(tx, keys) {
  return deleteMediaWhere(tx, inArray(media.key, keys));
}

/** The files go after the commit, so a rollback leaves no row without its file. */
export async function deleteMediaWhere(tx, condition) {
  const deleted = await tx
    .delete(media)
    .where(condition)
    .returning({ key: media.key });
  if (deleted.length > 0) {
    await queueJob(tx, 'removeMediaFiles', {
      keys: deleted.map(file => file.key),
    });
  }
}

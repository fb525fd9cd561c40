import {
  ATTACHMENT_MIMES,
  AUDIO_MIME,
  MAX_ATTACHMENT_BYTES,
  MAX_AUDIO_BYTES,
  SIGNATURE_BYTES,
  TOO_LARGE,
  WRONG_TYPE,
  isPhoto,
  mimeOf,
} from '@chicory/domain/media';
import { can } from '@chicory/domain/permissions';
import { eq } from 'drizzle-orm';
import { forbidden, invalid, refused, tooLarge } from '../http/errors.js';
import { queueJob } from '../jobs/queue.js';
import { cleanPhoto } from './photos.js';
import { media } from './tables.js';

/**
 * Commit this before any byte is written. Every file on disk then has a row,
 * by which it is cleared if the upload is refused or abandoned.
 */
export async function registerUpload(db, actor, { key, mime, size }) {
  if (mime === AUDIO_MIME) {
    checkRecording(actor, size);
  } else {
    checkAttachment(mime, size);
  }
  await db
    .insert(media)
    .values({
      key,
      mime,
      size,
      practiceId: actor.practiceId,
      uploadedBy: actor.id,
      lastChunkAt: actor.now,
    })
    .onConflictDoNothing();
}

/** Stores a chunk that starts at the last stored byte, and passes over any other. */
export async function receiveChunk(tx, actor, store, chunk) {
  const { key, mime, size, offset, bytes } = chunk;
  const upload = await lockUpload(tx, actor, chunk);
  if (offset !== upload.received || upload.received === size) {
    return progressOf(upload);
  }
  const received = offset + bytes.length;
  if (received > size) {
    throw invalid({ size: 'The file is larger than its stated size' });
  }

  const variant = isPhoto(mime) ? 'original' : 'file';
  await store.write(key, variant, bytes, offset);

  const signatureEnd = Math.min(size, SIGNATURE_BYTES);
  if (offset < signatureEnd && received >= signatureEnd) {
    checkTrueType(mime, await store.readStart(key, variant, signatureEnd));
  }

  const storedSize = received === size ? await finish(tx, store, upload) : null;
  await tx
    .update(media)
    .set({ received, storedSize, lastChunkAt: actor.now })
    .where(eq(media.key, key));
  return progressOf({ ...upload, received });
}

function checkRecording(actor, size) {
  if (!can(actor, 'chart')) {
    throw forbidden();
  }
  if (size > MAX_AUDIO_BYTES) {
    throw tooLarge('A recording can be at most 100 MB.');
  }
}

function checkAttachment(mime, size) {
  if (!ATTACHMENT_MIMES.includes(mime)) {
    throw refused('wrong_type', WRONG_TYPE);
  }
  if (size > MAX_ATTACHMENT_BYTES) {
    throw tooLarge(TOO_LARGE);
  }
}

function checkTrueType(mime, leadingBytes) {
  if (mimeOf(leadingBytes) !== mime) {
    throw refused(
      'wrong_type',
      mime === AUDIO_MIME
        ? 'This recording is not AAC audio.'
        : `This file is not the type it says it is. ${WRONG_TYPE}`,
    );
  }
}

async function lockUpload(tx, actor, { key, mime, size }) {
  const [upload] = await tx
    .select()
    .from(media)
    .where(eq(media.key, key))
    .for('update');
  const isSameUpload =
    upload?.practiceId === actor.practiceId &&
    upload.uploadedBy === actor.id &&
    upload.mime === mime &&
    upload.size === size;
  if (!isSameUpload) {
    throw refused('id_taken', 'This key belongs to another file.');
  }
  return upload;
}

/** Makes a whole upload ready to serve, and gives the size it is served at. */
async function finish(tx, store, { key, mime, size }) {
  if (!isPhoto(mime)) {
    return size;
  }
  const { photo, thumbnail } = await cleanPhoto(store.pathOf(key, 'original'));
  await store.write(key, 'file', photo);
  await store.write(key, 'thumbnail', thumbnail);
  await queueJob(tx, 'removeOriginalPhoto', { key });
  return photo.length;
}

function progressOf({ key, mime, size, received }) {
  return { key, mime, size, received, complete: received === size };
}

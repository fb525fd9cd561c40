import { randomUUID } from 'node:crypto';
import {
  AUDIO_MIME,
  JPEG_MIME,
  MAX_CHUNK_BYTES,
  PDF_MIME,
  PNG_MIME,
} from '@chicory/domain/media';
import { bodyOf } from './caller.js';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGgAAAGEAQEDkg2VAAAAAElFTkSuQmCC';

export const photoFile = () => ({
  key: randomUUID(),
  mime: PNG_MIME,
  bytes: Buffer.from(ONE_PIXEL_PNG, 'base64'),
});

/** Only its first bytes are true to type. The rest differ from chunk to chunk. */
function fileStarting(signature, mime, size) {
  const pattern = Uint8Array.from({ length: 251 }, (byte, index) => index);
  const bytes = Buffer.alloc(size, pattern);
  bytes.write(signature, 'latin1');
  return { key: randomUUID(), mime, bytes };
}

export const pdfFile = (size = 2000) =>
  fileStarting('%PDF-1.7\n<</Type /Page>>', PDF_MIME, size);

export const audioFile = (size = 2000) =>
  fileStarting('\xFF\xF1', AUDIO_MIME, size);

/** Labelled as a JPEG, as the iOS picker labels it. */
export const heicFile = () =>
  fileStarting('\0\0\0\x18ftypheic', JPEG_MIME, 2000);

/** Posts the bytes from `offset` up to `end` as one chunk. */
export function sendChunk(
  caller,
  { key, mime, bytes },
  offset = 0,
  end = offset + MAX_CHUNK_BYTES,
) {
  const query = new URLSearchParams({ key, mime, size: bytes.length, offset });
  return caller.post(`/media?${query}`, bytes.subarray(offset, end));
}

/** Uploads a whole file, and gives its key. */
export async function uploadFile(caller, { key = randomUUID(), mime, bytes }) {
  let upload = { received: 0 };
  while (!upload.complete) {
    upload = await bodyOf(
      sendChunk(caller, { key, mime, bytes }, upload.received),
    );
  }
  return key;
}

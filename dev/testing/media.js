import { randomUUID } from 'node:crypto';
import { MAX_CHUNK_BYTES, PDF_MIME } from '@chicory/domain/media';
import { bodyOf } from './caller.js';

/** A file of this size that starts as a PDF does, with no two parts alike. */
export function pdfFile(size = 2000) {
  const bytes = Buffer.alloc(size).map((byte, index) => index % 251);
  bytes.write('%PDF-1.7\n');
  return { key: randomUUID(), mime: PDF_MIME, bytes };
}

/** Posts the bytes from `offset` up to `end` as one chunk. */
export function sendChunk(caller, { key, mime, bytes }, offset = 0, end = offset + MAX_CHUNK_BYTES) {
  const query = new URLSearchParams({ key, mime, size: bytes.length, offset });
  return caller.post(`/media?${query}`, bytes.subarray(offset, end));
}

/** Uploads a whole file, and gives its key. */
export async function uploadFile(caller, { key = randomUUID(), mime, bytes }) {
  let upload = { received: 0 };
  while (!upload.complete) {
    upload = await bodyOf(sendChunk(caller, { key, mime, bytes }, upload.received));
  }
  return key;
}

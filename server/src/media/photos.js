import { fork } from 'node:child_process';
import { once } from 'node:events';
import { isPhoto } from '@chicory/domain/media';
import { refused } from '../http/errors.js';

const ENCODER = new URL('./encodePhoto.js', import.meta.url);
const ENCODING_LIMIT_MS = 25_000;

let lastTurn = Promise.resolve();

/**
 * Runs `store`, after any other chunk that ends a photo if this one does. Call
 * it outside the transaction, so that a photo waits without holding a connection.
 */
export function inPhotoTurn({ mime, size, offset, bytes }, store) {
  if (!isPhoto(mime) || offset + bytes.length < size) {
    return store();
  }
  const turn = lastTurn.then(store);
  lastTurn = Promise.allSettled([turn]);
  return turn;
}

/**
 * Encodes a photo afresh, which leaves its place, time and camera behind. Gives
 * `{photo, thumbnail}`. A process of its own does the work, because the memory
 * that decoding takes is not given back until the process ends.
 */
export async function cleanPhoto(path) {
  const encoder = fork(ENCODER, [path], {
    execArgv: [],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: ENCODING_LIMIT_MS,
  });
  let result;
  encoder.once('message', message => {
    result = message;
  });
  await once(encoder, 'close');

  if (!result) {
    throw new Error('The photo encoder ended without an answer');
  }
  if (result.isUnreadable) {
    throw refused(
      'unreadable_photo',
      'This photo is damaged or larger than 50 megapixels.',
    );
  }
  return result;
}

import { PHOTO_SIDE_PIXELS } from '@chicory/domain/media';
import sharp from 'sharp';

// A 48-megapixel phone camera fits. A small file that unpacks to more does not.
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_SIDE_PIXELS = 720;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

let lastTurn = Promise.resolve();

function encodeWithin(source, side) {
  return (
    sharp(source, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      // Optimised coding would hold the whole picture in memory once more.
      .jpeg({ quality: 88, optimiseCoding: false, force: false })
      .toBuffer()
  );
}

/**
 * Encodes a photo afresh, which leaves its place, time and camera behind.
 * Rejects when it is damaged or has too many pixels. Photos take turns, so
 * memory does not grow with how many arrive at once.
 */
export function cleanPhoto(path) {
  const turn = lastTurn.then(async () => {
    const photo = await encodeWithin(path, PHOTO_SIDE_PIXELS);
    const thumbnail = await encodeWithin(photo, THUMBNAIL_SIDE_PIXELS);
    return { photo, thumbnail };
  });
  lastTurn = Promise.allSettled([turn]);
  return turn;
}

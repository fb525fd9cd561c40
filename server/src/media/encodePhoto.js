import { PHOTO_SIDE_PIXELS } from '@chicory/domain/media';
import sharp from 'sharp';

// The process that photos.js starts for one photo, whose path is its argument.

// A 48-megapixel phone camera fits. A small file that unpacks to more does not.
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_SIDE_PIXELS = 720;

// The photo is read once, so a cache would only hold memory.
sharp.cache(false);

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

try {
  const photo = await encodeWithin(process.argv[2], PHOTO_SIDE_PIXELS);
  const thumbnail = await encodeWithin(photo, THUMBNAIL_SIDE_PIXELS);
  process.send({ photo, thumbnail });
} catch {
  process.send({ isUnreadable: true });
}

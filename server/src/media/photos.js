import sharp from 'sharp';

// A 48-megapixel phone camera fits. A small file that unpacks to more does not.
const MAX_PIXELS = 50_000_000;
const THUMBNAIL_PIXELS = 720;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

function openUpright(path) {
  return sharp(path, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PIXELS,
  });
}

/**
 * Encodes a photo afresh, which leaves its place, time and camera behind.
 * Rejects when the file is damaged or too many pixels.
 */
export async function cleanPhoto(path) {
  const photo = await openUpright(path)
    .jpeg({ quality: 88, force: false })
    .toBuffer();
  const thumbnail = await openUpright(photo)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  return { photo, thumbnail };
}

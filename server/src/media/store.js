import { createReadStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

// A photo arrives as its 'original', which is never served: it holds metadata.
const VARIANTS = ['file', 'original', 'thumbnail'];

/** Files on disk, by key. Every API process must be given the same directory. */
export default function createMediaStore(directory) {
  function pathOf(key, variant = 'file') {
    return path.resolve(directory, key.slice(0, 2), `${key}.${variant}`);
  }

  return {
    pathOf,

    read: (key, variant) => createReadStream(pathOf(key, variant)),

    readStart: (key, variant, length) =>
      buffer(createReadStream(pathOf(key, variant), { end: length - 1 })),

    /** Replaces all from `offset` on, and resolves once the disk has it. */
    async write(key, variant, bytes, offset = 0) {
      const target = pathOf(key, variant);
      await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
      const file = await open(target, 'a', 0o600);
      try {
        await file.truncate(offset);
        await file.appendFile(bytes);
        await file.datasync();
      } finally {
        await file.close();
      }
    },

    async remove(key, variants = VARIANTS) {
      await Promise.all(
        variants.map(variant => rm(pathOf(key, variant), { force: true })),
      );
    },
  };
}

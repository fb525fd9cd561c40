import { createReadStream } from 'node:fs';
import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { StartupError } from '../startup.js';

// A photo arrives as its 'original', which is never served: it holds metadata.
const VARIANTS = ['file', 'original', 'thumbnail'];

const makeFolder = folder => mkdir(folder, { recursive: true, mode: 0o700 });

/** A new file outlasts a power cut only once its folder's list is on disk too. */
async function syncFolder(folder) {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function requireWritable(directory) {
  try {
    await makeFolder(directory);
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `MEDIA_DIR is not a folder that can be written to (${error.code}).`,
    );
  }
}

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
      await makeFolder(path.dirname(target));
      const file = await open(target, 'a', 0o600);
      try {
        await file.truncate(offset);
        await file.appendFile(bytes);
        await file.datasync();
      } finally {
        await file.close();
      }
      if (offset === 0) {
        await syncFolder(path.dirname(target));
      }
    },

    async remove(key, variants = VARIANTS) {
      await Promise.all(
        variants.map(variant => rm(pathOf(key, variant), { force: true })),
      );
    },
  };
}

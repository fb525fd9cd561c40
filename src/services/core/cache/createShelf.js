import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/**
 * One member's cached data: a few named parts, each an encrypted file that is
 * read when first needed.
 */
export default function createShelf({ load, save }) {
  const parts = new Map();

  function read(part) {
    if (!parts.has(part)) {
      parts.set(part, load(part));
    }
    return parts.get(part);
  }

  async function update(part, change) {
    const before = read(part);
    const after = before.then(value =>
      copyWithStructuralSharing(value, change(value)),
    );
    parts.set(
      part,
      after.catch(() => before),
    );
    if ((await after) !== (await before)) {
      await save(part, await after);
    }
  }

  return { read, update };
}

import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import createGroups from './createGroups';

/**
 * One member's cached data: named parts, each an encrypted file that is read
 * when first needed. A part that is set to undefined loses its file.
 */
export default function createShelf({ load, save }) {
  const parts = new Map();

  function read(part) {
    if (!parts.has(part)) {
      parts.set(part, load(part));
    }
    return parts.get(part);
  }

  function write(part, value) {
    parts.set(part, Promise.resolve(value));
    return save(part, value);
  }

  /** Writes nothing if the change leaves the part as it was. */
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

  const files = { read, write, update };
  return {
    read,
    update,
    visits: createGroups(files, { name: 'visits', sortedBy: 'start' }),
    clients: createGroups(files, { name: 'clients', sortedBy: 'sortName' }),
  };
}

import createQueue from '../../utils/createQueue';
import createSeal from './createSeal';
import { Failure } from './failures';

/**
 * Encrypted rows of unsent work, under a key for each user. They outlast a
 * forced sign-out, so that the same user finds them on signing in again.
 */
export default function createVault({ device, session }) {
  const { storage } = device;
  const inTurn = createQueue();
  const seals = new Map();

  function sealOf(userId) {
    if (!seals.has(userId)) {
      seals.set(userId, createSeal(device, `vault-key.${userId}`));
    }
    return seals.get(userId);
  }

  async function keysUnder(prefix) {
    return (await storage.keys()).filter(key => key.startsWith(prefix));
  }

  function open(name, userId) {
    const prefix = `vault/${userId}/${name}/`;
    const seal = sealOf(userId);

    async function read(key) {
      const sealed = await storage.get(key);
      return sealed ? seal.open(sealed) : undefined;
    }

    async function write(key, row) {
      try {
        await storage.set(key, await seal.close(row));
      } catch {
        throw new Failure('storage');
      }
    }

    async function readAll() {
      const rows = await Promise.all((await keysUnder(prefix)).map(read));
      return rows.filter(row => row !== undefined);
    }

    return {
      list: () => inTurn(readAll),
      get: id => inTurn(() => read(prefix + id)),
      put: (id, row) => inTurn(() => write(prefix + id, row)),
      remove: id => inTurn(() => storage.remove(prefix + id)),
    };
  }

  async function wipe(userId) {
    const keys = await keysUnder(`vault/${userId}/`);
    await Promise.all(keys.map(key => storage.remove(key)));
    await sealOf(userId).discardKey();
  }

  return {
    open,
    start: () =>
      session.onSignOut(
        ({ voluntary, userId }) => voluntary && inTurn(() => wipe(userId)),
      ),
  };
}

import createQueue from '../../../utils/createQueue';
import createSeal from '../createSeal';
import createShelf from './createShelf';

const FOLDER = 'cache';

/** Changes with what a member may see, so narrower access starts afresh. */
export const accessKeyOf = member =>
  member && `${member.id}.${member.role}.${member.seesAllClients}`;

/** The cache's files: a shelf for each of the user's practices. */
export default function createShelves(device) {
  const { files } = device;
  const seal = createSeal(device, 'cache-key');
  const inTurn = createQueue();
  const shelves = new Map();

  const pathOf = async name => `${await files.folder(FOLDER)}/${name}`;

  async function load(name) {
    try {
      return await seal.open(await files.readText(await pathOf(name)));
    } catch {
      // Missing or unreadable, it is fetched again at the next sync.
      return undefined;
    }
  }

  async function save(name, value) {
    const path = await pathOf(name);
    await (value === undefined
      ? files.remove(path)
      : files.writeText(path, await seal.close(value)));
  }

  function open(key) {
    const shelf = createShelf({
      load: part => load(`${key}.${part}`),
      save: (part, value) =>
        inTurn(async () => {
          // Skipped after a sign-out, and when a newer value waits its turn.
          const isLatest = value === (await shelf.read(part));
          if (isLatest && shelves.get(key) === shelf) {
            await save(`${key}.${part}`, value);
          }
        }),
    });
    shelves.set(key, shelf);
    return shelf;
  }

  function keepOnly(members) {
    const kept = members.map(accessKeyOf);
    const isLost = name => !kept.some(key => name.startsWith(key));
    [...shelves.keys()].filter(isLost).forEach(key => shelves.delete(key));

    return inTurn(async () => {
      const names = await files.list(await files.folder(FOLDER));
      for (const name of names.filter(isLost)) {
        await files.remove(await pathOf(name));
      }
    });
  }

  return {
    keepOnly,
    of: member => shelves.get(accessKeyOf(member)) ?? open(accessKeyOf(member)),
    wipe: () => Promise.all([inTurn(seal.discardKey), keepOnly([])]),
  };
}

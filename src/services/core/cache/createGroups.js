import createQueue from '../../../utils/createQueue';
import { groupBy, isSameList, runsOf, sortBy } from './records';

// Stamps of the phone's own: a group that has no records, and so no file, and
// one that has been changed here since the server stamped it.
const EMPTY = 'empty';
const PATCHED = 'patched';

/**
 * A long list kept as one file for each key, such as the visits of a date, so
 * that a change fetches and encrypts only its own group. One more file holds
 * the server's stamp for each.
 */
export default function createGroups(files, { name, sortedBy }) {
  const inTurn = createQueue();
  const partOf = key => `${name}.${key}`;
  const sort = records => sortBy(records, sortedBy);
  const readStamps = async () => (await files.read(name)) ?? {};
  const listKeys = async () => Object.keys(await readStamps()).sort();

  /** Undefined for a group that was never fetched, or whose file is damaged. */
  async function read(key) {
    const stamp = (await readStamps())[key];
    return stamp === EMPTY ? [] : stamp && files.read(partOf(key));
  }

  /** The stamp is written last, so a kill leaves the group to be fetched again. */
  async function write(key, stamp, records) {
    await files.write(partOf(key), records);
    await files.update(name, stamps => ({ ...stamps, [key]: stamp }));
  }

  async function find(id) {
    for (const key of await listKeys()) {
      const found = (await read(key))?.find(record => record.id === id);
      if (found) {
        return found;
      }
    }
    return undefined;
  }

  async function patch({ records = [], keyOf, isGone = () => false }) {
    const arriving = groupBy(records, keyOf);
    const ids = new Set(records.map(record => record.id));
    const stays = record => !ids.has(record.id) && !isGone(record);

    for (const key of await listKeys()) {
      const before = await read(key);
      if (before && (arriving[key] || !before.every(stays))) {
        const after = sort([...before.filter(stays), ...(arriving[key] ?? [])]);
        if (!isSameList(before, after)) {
          await write(key, PATCHED, after);
        }
      }
    }
  }

  /** Drops every group that the server no longer stamps. */
  async function clearUnstamped(keys, stamps) {
    const kept = await readStamps();
    for (const key of Object.keys(kept)) {
      if (!stamps[key] && kept[key] !== EMPTY) {
        await files.write(partOf(key), undefined);
      }
    }
    const entries = keys.map(key => [key, stamps[key] ? kept[key] : EMPTY]);
    await files.update(name, () => Object.fromEntries(entries));
  }

  async function findStale(stamps) {
    const kept = await readStamps();
    const stale = new Set();
    for (const [key, stamp] of Object.entries(stamps)) {
      if (stamp !== kept[key] || !(await read(key))) {
        stale.add(key);
      }
    }
    return stale;
  }

  /** Fetches the groups whose stamp has changed. Neighbours share a request. */
  async function sync({ keys, stamps, keyOf, fetchRange }) {
    await inTurn(() => clearUnstamped(keys, stamps));
    const stale = await findStale(stamps);
    const stamped = keys.filter(key => stamps[key]);

    for (const run of runsOf(stamped, key => stale.has(key))) {
      const records = await fetchRange({ from: run[0], to: run.at(-1) });
      const groups = groupBy(records, keyOf);
      await inTurn(() =>
        Promise.all(
          run.map(key => write(key, stamps[key], sort(groups[key] ?? []))),
        ),
      );
    }
  }

  return {
    listKeys,
    read,
    find,
    sync,
    /** Adds, replaces or moves `records`, and removes others that are `isGone`. */
    patch: change => inTurn(() => patch(change)),
    remove: id => inTurn(() => patch({ isGone: record => record.id === id })),
  };
}

const STORE = 'disk';

function resultOf(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

class SavedMap extends Map {
  #openStore;

  constructor(entries, openStore) {
    super();
    entries.forEach(({ key, value }) => super.set(key, value));
    this.#openStore = openStore;
  }

  set(key, value) {
    this.#openStore().put({ key, value });
    return super.set(key, value);
  }

  delete(key) {
    this.#openStore().delete(key);
    return super.delete(key);
  }
}

/** The stand-ins' disk, written through to IndexedDB so that a reload is like a restart. */
export default async function openDisk() {
  const opening = indexedDB.open('chicory-preview');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore(STORE, { keyPath: 'key' });
  const database = await resultOf(opening);
  const openStore = () =>
    database.transaction(STORE, 'readwrite').objectStore(STORE);

  return new SavedMap(await resultOf(openStore().getAll()), openStore);
}

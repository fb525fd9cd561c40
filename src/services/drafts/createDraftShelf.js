import { isSigned, isUnsent, mergeNote } from '@chicory/domain/noteDraft';
import shareCall from '../../utils/shareCall';

/** One user's drafts: in `state` for the screens, and in encrypted `rows` at every change. */
export default function createDraftShelf({ rows, state }) {
  const drafts = new Map();
  // The ids of those whose last write failed, as on a full disk.
  const unstored = new Set();
  let isOpen = true;
  let loaded = false;
  let loadFailed = false;

  // A reply that comes after a sign-out must not show in the next user's app.
  function show() {
    if (isOpen) {
      const storageFailed = loadFailed || unstored.size > 0;
      state.set({ byId: Object.fromEntries(drafts), loaded, storageFailed });
    }
  }

  async function storeOne(id) {
    try {
      await (drafts.has(id) ? rows.put(id, drafts.get(id)) : rows.remove(id));
      unstored.delete(id);
    } catch {
      unstored.add(id);
    }
  }

  /** Each write is another chance for those that failed. */
  async function store(...ids) {
    if (isOpen) {
      const writes = [...new Set([...ids, ...unstored])].map(storeOne);
      show();
      await Promise.all(writes);
      show();
    }
  }

  /** Reads the rows once. Until it answers true, a write could replace unsent words. */
  const load = shareCall(async () => {
    if (!loaded && isOpen) {
      const stored = await rows.list().catch(() => null);
      loadFailed = !stored;
      if (stored && isOpen) {
        stored.forEach(draft => drafts.set(draft.note.id, draft));
        loaded = true;
      }
      show();
    }
    return loaded;
  });

  function remove(id) {
    drafts.delete(id);
    return store(id);
  }

  function put(draft) {
    const { id } = draft.note;
    if (isSigned(draft) && !isUnsent(draft)) {
      return remove(id);
    }
    drafts.set(id, draft);
    return store(id);
  }

  /** Changes the draft as it is now, which after a request may not be as it was before. */
  function update(id, change) {
    if (drafts.has(id)) {
      put(change(drafts.get(id)));
    }
  }

  return {
    get: id => drafts.get(id),
    all: () => [...drafts.values()],
    put,
    update,
    remove,
    merge: note => update(note.id, draft => mergeNote(draft, note)),
    load,
    storeAgain: () => store(),

    close() {
      if (isOpen) {
        state.set({ byId: {}, loaded: false, storageFailed: false });
      }
      drafts.clear();
      isOpen = false;
    },
  };
}

import { isSigned, isUnsent, mergeNote } from '@chicory/domain/noteDraft';

/** One user's drafts: in `state` for the screens, and in encrypted `rows` at every change. */
export default function createDraftShelf({ rows, state }) {
  const drafts = new Map();
  let isOpen = true;
  let loaded = false;

  // A reply that comes after a sign-out must not show in the next user's app.
  function show(changes) {
    if (isOpen) {
      state.set({ byId: Object.fromEntries(drafts), ...changes });
    }
  }

  async function withRows(work) {
    if (!isOpen) {
      return;
    }
    show();
    try {
      await work();
      show({ storageFailed: false });
    } catch {
      show({ storageFailed: true });
    }
  }

  function remove(id) {
    drafts.delete(id);
    return withRows(() => rows.remove(id));
  }

  function put(draft) {
    const { id } = draft.note;
    if (isSigned(draft) && !isUnsent(draft)) {
      return remove(id);
    }
    drafts.set(id, draft);
    return withRows(() => rows.put(id, draft));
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

    /** Reads the rows once. Until it answers true, a write could replace unsent words. */
    async load() {
      if (!loaded) {
        await withRows(async () => {
          (await rows.list()).forEach(draft =>
            drafts.set(draft.note.id, draft),
          );
          loaded = true;
        });
        show({ loaded });
      }
      return loaded;
    },

    close() {
      drafts.clear();
      show({ loaded: false, storageFailed: false });
      isOpen = false;
    },
  };
}

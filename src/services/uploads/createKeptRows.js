import createState from '../../utils/createState';

const CLOSED = { userId: null, byKey: {} };

/**
 * One user's rows, each with a `key`. A change shows in `state` at once and is
 * then written to the vault. `state.userId` is set once the rows are loaded.
 */
export default function createKeptRows(vault, name) {
  const state = createState(CLOSED);
  let shelf = null;

  const get = key => state.get().byKey[key];

  async function put(row) {
    if (shelf) {
      const saving = shelf.put(row.key, row);
      state.set({ byKey: { ...state.get().byKey, [row.key]: row } });
      await saving;
    }
  }

  return {
    state,
    get,
    put,
    all: () => Object.values(state.get().byKey),

    async change(key, changes) {
      if (get(key)) {
        await put({ ...get(key), ...changes });
      }
    },

    async remove(key) {
      const { [key]: removed, ...byKey } = state.get().byKey;
      state.set({ byKey });
      await shelf?.remove(key);
    },

    async open(userId) {
      const opened = vault.open(name, userId);
      shelf = opened;
      const rows = await opened.list();
      if (shelf === opened) {
        const kept = Object.fromEntries(rows.map(row => [row.key, row]));
        state.set({ userId, byKey: { ...kept, ...state.get().byKey } });
      }
    },

    close() {
      shelf = null;
      state.set(CLOSED);
    },
  };
}

const PREFIX = 'storage:';

export default function createStorage(disk) {
  return {
    get: async key => disk.get(PREFIX + key) ?? null,
    async set(key, value) {
      disk.set(PREFIX + key, value);
    },
    async remove(key) {
      disk.delete(PREFIX + key);
    },
    keys: async () =>
      [...disk.keys()]
        .filter(key => key.startsWith(PREFIX))
        .map(key => key.slice(PREFIX.length)),
  };
}

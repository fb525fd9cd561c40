export default function createKeystore(disk) {
  return {
    get: async name => disk.get(`keystore:${name}`) ?? null,
    async set(name, value) {
      disk.set(`keystore:${name}`, value);
    },
    async remove(name) {
      disk.delete(`keystore:${name}`);
    },
  };
}

import { fromBinaryText, toBinaryText } from './binaryText.js';

const DOCUMENTS = '/documents';

const TYPES = {
  aac: 'audio/aac',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  wav: 'audio/wav',
};

const keyOf = path => `file:${path.replace(/^file:\/\//, '')}`;

export default function createFiles(disk) {
  function read(path) {
    if (!disk.has(keyOf(path))) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return disk.get(keyOf(path));
  }

  async function writeBytes(path, bytes) {
    disk.set(keyOf(path), toBinaryText(bytes));
  }

  function keysUnder(folder) {
    return [...disk.keys()].filter(key => key.startsWith(`${keyOf(folder)}/`));
  }

  return {
    documents: DOCUMENTS,
    temporary: '/temporary',
    folder: async name => `${DOCUMENTS}/${name}`,
    makeFolder: async () => {},
    exists: async path => disk.has(keyOf(path)) || keysUnder(path).length > 0,
    size: async path => read(path).length,

    async list(folder) {
      const names = keysUnder(folder).map(
        key => key.slice(keyOf(folder).length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },

    async move(from, to) {
      disk.set(keyOf(to), read(from));
      disk.delete(keyOf(from));
    },

    async remove(path) {
      [keyOf(path), ...keysUnder(path)].forEach(key => disk.delete(key));
    },

    readBytes: async (path, position = 0, length = Infinity) =>
      fromBinaryText(read(path).slice(position, position + length)).buffer,
    writeBytes,

    async appendBytes(path, bytes) {
      const before = disk.get(keyOf(path)) ?? '';
      disk.set(keyOf(path), before + toBinaryText(bytes));
    },

    readText: async path =>
      new TextDecoder().decode(fromBinaryText(read(path))),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),

    uriOf(path) {
      const type = TYPES[path.split('.').pop()] ?? 'application/octet-stream';
      return `data:${type};base64,${btoa(disk.get(keyOf(path)) ?? '')}`;
    },
  };
}

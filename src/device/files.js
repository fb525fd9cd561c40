import * as fs from '@dr.pogodin/react-native-fs';
import QuickCrypto from 'react-native-quick-crypto';

const { Buffer, bufferToString, stringToBuffer } = QuickCrypto;

// Native, where the file library's own UTF-8 would stall the screen on a big file.
const recode = (text, from, to) =>
  bufferToString(stringToBuffer(text, from), to);

const toBase64 = bytes => Buffer.from(bytes).toString('base64');

async function size(path) {
  return (await fs.stat(path)).size;
}

async function remove(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

function makeFolder(path) {
  return fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export default {
  documents: fs.DocumentDirectoryPath,
  temporary: fs.TemporaryDirectoryPath.replace(/\/$/, ''),
  exists: fs.exists,
  size,
  remove,
  makeFolder,

  async folder(name) {
    const path = `${fs.DocumentDirectoryPath}/${name}`;
    await makeFolder(path);
    return path;
  },

  list: async folder => ((await fs.exists(folder)) ? fs.readdir(folder) : []),

  async move(from, to) {
    // iOS refuses to move onto a file that exists.
    await remove(to);
    await fs.moveFile(from, to);
  },

  async readBytes(path, position = 0, length = Infinity) {
    // The library does not stop at the end of the file.
    const available = Math.min(length, (await size(path)) - position);
    if (available <= 0) {
      return new ArrayBuffer(0);
    }
    const base64 = await fs.read(path, available, position, 'base64');
    return new Uint8Array(Buffer.from(base64, 'base64')).buffer;
  },

  writeBytes: (path, bytes) => fs.writeFile(path, toBase64(bytes), 'base64'),
  readText: async path =>
    recode(await fs.readFile(path, 'base64'), 'base64', 'utf8'),
  writeText: (path, text) =>
    fs.writeFile(path, recode(text, 'utf8', 'base64'), 'base64'),
  uriOf: path => (path.startsWith('file://') ? path : `file://${path}`),
};

import { v4 as uuid } from 'uuid';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * Viewers are given local copies, because native loaders cache what they fetch.
 * The copies sit in the temporary folder, which is swept at launch and sign-out.
 */
export default function createDownloads({ device, http, session }) {
  const { files } = device;
  const copies = new Map();

  async function download(apiPath, fileName) {
    const { data } = await http.get(apiPath, {
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    if (!copies.has(apiPath)) {
      throw new Error('You were signed out before the file arrived.');
    }
    const folder = `${files.temporary}/${uuid()}`;
    const path = `${folder}/${fileName.replace(/[/\\:?#%]/g, '-')}`;
    await files.makeFolder(folder);
    await files.writeBytes(path, data);
    return path;
  }

  // A failed download counts as no copy, and so does one the system cleared.
  async function findCopy(apiPath) {
    const path = await copies.get(apiPath)?.catch(() => null);
    return path && (await files.exists(path)) ? path : null;
  }

  return {
    async fetch(apiPath, fileName, { fresh = false } = {}) {
      const copy = fresh ? null : await findCopy(apiPath);
      if (copy) {
        return copy;
      }
      copies.set(apiPath, download(apiPath, fileName));
      return copies.get(apiPath);
    },

    start: () => session.whileSignedIn(() => () => copies.clear()),
  };
}

import { extensionOf } from '@chicory/domain/media';
import createChunkSender from './createChunkSender';
import createKeptRows from './createKeptRows';

const NOT_STARTED = { sentBytes: 0, status: 'waiting', refusal: null };

const folderName = userId => `uploads-${userId}`;

/** The one upload queue. A file stays on disk until its owner removes it. */
export default function createUploads(services) {
  const { device, http, session, vault, connection, crashes } = services;
  const { files } = device;
  const rows = createKeptRows(vault, 'uploads');
  const pathOf = key => `${files.documents}/${rows.get(key).file}`;
  const sender = createChunkSender({ http, files, rows, pathOf });

  /** Takes the file over. Adding a key again, as after a crash, is harmless. */
  async function add({ key, path, mime, practiceId }) {
    const { user, practice } = session.state.get();
    const file = `${folderName(user.id)}/${key}.${extensionOf(mime)}`;
    const target = `${files.documents}/${file}`;
    await files.folder(folderName(user.id));
    if (await files.exists(path)) {
      await files.move(path, target);
    }

    const upload = { key, mime, size: await files.size(target) };
    if (!rows.get(key)) {
      await rows.put({
        ...upload,
        ...NOT_STARTED,
        file,
        practiceId: practiceId ?? practice.id,
      });
    }
    sender.resume();
    return upload;
  }

  /** Waits through lost connections. Rejects only on a refusal or a removal. */
  function finished(keys) {
    const userId = session.state.get().user.id;
    return new Promise((resolve, reject) => {
      const stopWatching = rows.state.subscribe(settle);
      settle();

      function settle() {
        if (rows.state.get().userId !== userId) {
          return;
        }
        const uploads = keys.map(
          key => rows.get(key) ?? { refusal: 'The file was removed.' },
        );
        const refused = uploads.find(upload => upload.refusal);
        if (refused) {
          stopWatching();
          reject(new Error(refused.refusal));
        } else if (uploads.every(upload => upload.status === 'stored')) {
          stopWatching();
          resolve();
        }
      }
    });
  }

  function progressOf(keys) {
    const uploads = keys.map(rows.get).filter(Boolean);
    const total = field => uploads.reduce((sum, one) => sum + one[field], 0);
    return total('sentBytes') / (total('size') || 1);
  }

  // The answer to a first chunk says how much the server already has.
  function retry(keys) {
    keys.forEach(key => rows.change(key, NOT_STARTED));
    sender.resume();
  }

  async function remove(keys) {
    for (const key of keys.filter(rows.get)) {
      await Promise.all([files.remove(pathOf(key)), rows.remove(key)]);
    }
  }

  function close() {
    rows.close();
    sender.stop();
  }

  function start() {
    const stops = [
      session.whileSignedIn(({ user }) => {
        rows
          .open(user.id)
          .then(sender.resume)
          .catch(error => crashes.reportIfBug('uploads_unreadable', error));
        return close;
      }),
      session.onSignOut(async ({ voluntary, userId }) => {
        close();
        if (voluntary) {
          await files.remove(`${files.documents}/${folderName(userId)}`);
        }
      }),
      connection.onReconnect(sender.resume),
    ];
    return () => stops.forEach(stop => stop());
  }

  return {
    state: rows.state,
    chunkSettled: sender.chunkSettled,
    add,
    finished,
    progressOf,
    retry,
    remove,
    pathOf,
    start,
  };
}

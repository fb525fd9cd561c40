import { isTemporary } from '../core/failures';

const CHUNK_BYTES = 256 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

const bytesLeft = upload => upload.size - upload.sentBytes;

function outcomeOf(failure) {
  if (isTemporary(failure)) {
    return { status: 'waiting' };
  }
  return {
    status: 'refused',
    refusal: failure.kind
      ? failure.message
      : 'The file could not be read on this phone.',
  };
}

/** Sends one chunk at a time, which leaves room for the app's other requests. */
export default function createChunkSender({ http, files, rows, pathOf }) {
  let isSending = false;
  let lastChunk = Promise.resolve();
  let retryTimer;
  let retryMs = FIRST_RETRY_MS;

  // Shortest first, so that a photo never waits behind a long recording.
  function nextUpload() {
    return rows
      .all()
      .filter(upload => upload.status === 'uploading')
      .sort((one, other) => bytesLeft(one) - bytesLeft(other))[0];
  }

  async function sendChunk({ key, mime, size, sentBytes, practiceId }) {
    const chunk = await files.readBytes(pathOf(key), sentBytes, CHUNK_BYTES);
    if (chunk.byteLength === 0) {
      throw new Error('The file is shorter than when it was queued.');
    }
    const { data } = await http.post('/media', chunk, {
      params: { key, mime, size, offset: sentBytes },
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: CHUNK_TIMEOUT_MS,
      practiceId,
    });
    retryMs = FIRST_RETRY_MS;
    return {
      sentBytes: data.received,
      status: data.complete ? 'stored' : 'uploading',
    };
  }

  function retryLater() {
    clearTimeout(retryTimer);
    if (rows.all().some(upload => upload.status === 'waiting')) {
      retryTimer = setTimeout(resume, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  async function sendAll() {
    isSending = true;
    try {
      for (let upload = nextUpload(); upload; upload = nextUpload()) {
        lastChunk = sendChunk(upload).catch(outcomeOf);
        await rows.change(upload.key, await lastChunk);
      }
    } finally {
      isSending = false;
      retryLater();
    }
  }

  function resume() {
    rows
      .all()
      .filter(upload => upload.status === 'waiting')
      .forEach(upload => rows.change(upload.key, { status: 'uploading' }));
    if (!isSending) {
      sendAll();
    }
  }

  return {
    resume,
    /** A removed file can still have one chunk on its way. This waits for it. */
    chunkSettled: () => lastChunk,
    stop: () => clearTimeout(retryTimer),
  };
}

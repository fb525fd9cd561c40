import createRetry from '../../utils/createRetry';
import { isTemporary, tolerateFailure } from '../core/failures';

const CHUNK_BYTES = 256 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
const BACKOFF = { firstMs: 2_000, longestMs: 60_000 };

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
  const retry = createRetry(resume, BACKOFF);
  let isSending = false;
  let lastChunk = Promise.resolve();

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
    retry.reset();
    return {
      sentBytes: data.received,
      status: data.complete ? 'stored' : 'uploading',
    };
  }

  // The server knows how far each upload is, so a full disk need not stop one.
  const change = (key, changes) =>
    rows.change(key, changes).catch(tolerateFailure);

  async function sendAll() {
    isSending = true;
    try {
      for (let upload = nextUpload(); upload; upload = nextUpload()) {
        lastChunk = sendChunk(upload).catch(outcomeOf);
        await change(upload.key, await lastChunk);
      }
    } finally {
      isSending = false;
      if (rows.all().some(upload => upload.status === 'waiting')) {
        retry.later();
      }
    }
  }

  function resume() {
    rows
      .all()
      .filter(upload => upload.status === 'waiting')
      .forEach(upload => change(upload.key, { status: 'uploading' }));
    if (!isSending) {
      sendAll();
    }
  }

  return {
    resume,
    /** A removed file can still have one chunk on its way. This waits for it. */
    chunkSettled: () => lastChunk,
    stop: retry.reset,
  };
}

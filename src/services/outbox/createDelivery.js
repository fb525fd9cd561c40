import { isTemporary, tolerateFailure } from '../core/failures';

const keysOf = message => message.attachments.map(({ key }) => key);

// The server clears files that wait a week, but the phone can send them again.
const isWorthRetrying = error =>
  isTemporary(error) || error.code === 'media_missing';

/**
 * Sends each thread's messages in the order they were written. A row's key is
 * the message's id, so the server knows a second try for what it is.
 */
export default function createDelivery({ http, uploads, rows, onDelivered }) {
  const busyThreads = new Set();

  function nextIn(clientId) {
    return rows
      .all()
      .filter(message => message.clientId === clientId && !message.failure)
      .sort((one, other) => one.order - other.order)[0];
  }

  async function discard(id) {
    const message = rows.get(id);
    if (message) {
      await rows.remove(id);
      await uploads.remove(keysOf(message));
    }
  }

  async function deliver(message) {
    const { key: id, clientId, practiceId, body } = message;
    const attachments = message.attachments.map(({ key, name }) => ({
      key,
      name,
    }));
    try {
      await uploads.finished(keysOf(message));
      const { data } = await http.post(
        `/clients/${clientId}/messages`,
        { id, body, attachments },
        { practiceId },
      );
      if (rows.get(id)) {
        onDelivered(data);
        await discard(id);
      }
    } catch (error) {
      const failure = {
        reason: error.message,
        willRetry: isWorthRetrying(error),
      };
      await rows.change(id, { failure });
    }
  }

  async function deliverThread({ userId, clientId }) {
    const thread = `${userId} ${clientId}`;
    if (busyThreads.has(thread)) {
      return;
    }
    busyThreads.add(thread);
    try {
      while (nextIn(clientId)?.userId === userId) {
        await deliver(nextIn(clientId));
      }
    } finally {
      busyThreads.delete(thread);
    }
  }

  function requeue(message) {
    rows.change(message.key, { failure: null });
    uploads.retry(keysOf(message));
  }

  return {
    discard,

    retry(id) {
      requeue(rows.get(id));
      deliverThread(rows.get(id));
    },

    async add(message) {
      const order = Math.max(0, ...rows.all().map(row => row.order)) + 1;
      // On a full disk the server is the one safe place left, so it still goes.
      await rows
        .put({ ...message, order, failure: null })
        .catch(tolerateFailure);
      deliverThread(message);
    },

    resume() {
      rows
        .all()
        .filter(message => message.failure?.willRetry)
        .forEach(requeue);
      rows.all().forEach(deliverThread);
    },
  };
}

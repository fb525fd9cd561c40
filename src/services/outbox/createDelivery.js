import { isTemporary } from '../core/failures';

const keysOf = message => message.attachments.map(({ key }) => key);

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
      const failure = { reason: error.message, willRetry: isTemporary(error) };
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

  function retry(id) {
    const message = rows.get(id);
    rows.change(id, { failure: null });
    uploads.retry(keysOf(message));
    deliverThread(message);
  }

  return {
    retry,
    discard,

    async add(message) {
      const order = Math.max(0, ...rows.all().map(row => row.order)) + 1;
      await rows.put({ ...message, order, failure: null });
      deliverThread(message);
    },

    resume() {
      rows
        .all()
        .filter(message => message.failure?.willRetry)
        .forEach(message => rows.change(message.key, { failure: null }));
      rows.all().forEach(deliverThread);
    },
  };
}

import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * The socket.io adapter that carries events between processes. `onListening`
 * is called whenever it gets a connection, at start and after each outage.
 */
export function createFanOut(pool, { onListening, onError }) {
  let isListening = false;

  async function connect() {
    const connection = await pool.connect();
    if (isListening) {
      // A connection lost during LISTEN is replaced twice, which would double
      // every event. Refusing would only make the adapter ask again.
      connection.release();
      return new Promise(() => {});
    }
    isListening = true;
    // The adapter does not give a lost connection's place back to the pool.
    connection.once('end', () => {
      isListening = false;
      connection.release();
    });
    onListening();
    return connection;
  }

  const query = (text, values) => pool.query(text, values);
  return createAdapter({ connect, query }, { errorHandler: onError });
}

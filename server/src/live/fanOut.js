import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * The socket.io adapter that carries events between processes. `onListening`
 * is called whenever it gets a connection, at start and after each outage.
 */
export function createFanOut(pool, { onListening, onError }) {
  async function connect() {
    const connection = await pool.connect();
    // The adapter replaces a lost connection but keeps its place in the pool.
    connection.once('end', () => connection.release());
    onListening();
    return connection;
  }

  const query = (text, values) => pool.query(text, values);
  return createAdapter({ connect, query }, { errorHandler: onError });
}

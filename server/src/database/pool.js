import { Socket } from 'node:net';
import pg from 'pg';

/** Also how long a caller waits for its turn when every connection is busy. */
const CONNECT_TIMEOUT_MS = 5000;

/**
 * A network can fail without closing anything, so both ends give up on a
 * connection after `silenceLimitMs`: we free its place, and PostgreSQL its locks.
 */
export function openPool(url, logger, { size, silenceLimitMs, options }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    options,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: silenceLimitMs,
    idle_in_transaction_session_timeout: silenceLimitMs,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(silenceLimitMs, () => socket.destroy());
    },
  });

  // Unheard, a dropped connection would end the process. The pool replaces it.
  const logDrop = err => logger.warn({ err }, 'A database connection dropped');
  pool.on('error', logDrop);
  pool.on('connect', connection => connection.on('error', logDrop));
  return pool;
}

import pg from 'pg';
import { StartupError } from '../startup.js';

const CONNECT_TIMEOUT_MS = 10_000;

/** Runs `work` on a connection of its own, for what happens before start-up. */
export async function withConnection(url, work) {
  const connection = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await connection.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot use PostgreSQL at ${connection.host}:${connection.port} (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

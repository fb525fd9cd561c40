import pg from 'pg';
import { StartupError } from '../startup.js';

const CONNECT_TIMEOUT_MS = 10_000;

async function connect(url) {
  try {
    const connection = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    await connection.connect();
    return connection;
  } catch (error) {
    const place = new URL(url).host || 'its local socket';
    throw new StartupError(
      `Cannot use PostgreSQL at ${place} (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`,
    );
  }
}

/** Runs `work` on a connection of its own, for what happens before start-up. */
export async function withConnection(url, work) {
  const connection = await connect(url);
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

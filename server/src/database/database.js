import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 5000;

const sessions = new WeakMap();
const announcements = new WeakMap();

const wrap = client => drizzle({ client, casing: 'snake_case' });

/**
 * Tells the members who may see it that a record changed, once `tx` commits.
 * `change` is `{kind, id}` plus its audience (see live/audience.js).
 */
export function announce(tx, actor, change) {
  announcements.get(tx).push({ ...change, practiceId: actor.practiceId });
}

/** Runs `work` so that its failure leaves the rest of `tx` usable. */
export async function withSavepoint(tx, work) {
  await tx.execute(sql`savepoint attempt`);
  try {
    return await work();
  } catch (error) {
    await tx.execute(sql`rollback to savepoint attempt`);
    throw error;
  }
}

export function openDatabase(url, logger) {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const listeners = [];

  // Unheard, a dropped connection would end the process. The pool replaces it.
  const logDrop = err => logger.warn({ err }, 'A database connection dropped');
  pool.on('error', logDrop);
  pool.on('connect', connection => {
    connection.on('error', logDrop);
    // One Drizzle object a connection lets transactions reuse prepared queries.
    sessions.set(connection, wrap(connection));
  });

  async function transaction(work) {
    const connection = await pool.connect();
    const tx = sessions.get(connection);
    const changes = [];
    announcements.set(tx, changes);
    try {
      const result = await tx.transaction(() => work(tx));
      changes.forEach(change =>
        listeners.forEach(listener => listener(change)),
      );
      return result;
    } finally {
      connection.release();
    }
  }

  return {
    pool,
    db: wrap(pool),
    transaction,
    onChange: listener => listeners.push(listener),
    close: () => pool.end(),
  };
}

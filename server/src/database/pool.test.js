import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createThrowAwayDatabase } from '../../../dev/server/databases.js';
import { startRelay } from '../../../dev/testing/relay.js';
import { createLogger } from '../logger.js';
import { withConnection } from './connect.js';
import { isOutage } from './failures.js';
import { openPool } from './pool.js';

const database = await createThrowAwayDatabase();
after(database.drop);

const TAKE_LOCK = 'select pg_advisory_xact_lock(1)';

/** A connection that holds a lock, on a network that has just gone silent. */
async function strandConnection(context) {
  const relay = await startRelay(database.url);
  const pool = openPool(relay.url, createLogger('silent'), {
    size: 1,
    silenceLimitMs: 2000,
  });
  const connection = await pool.connect();
  context.after(() => {
    connection.release(true);
    return Promise.all([pool.end(), relay.close()]);
  });
  await connection.query(`begin; ${TAKE_LOCK}`);
  relay.silence();
  return connection;
}

test('fails a query that gets no answer, as an outage', async context => {
  const connection = await strandConnection(context);
  await assert.rejects(connection.query('select'), isOutage);
});

test('has PostgreSQL free the locks of a connection that went silent', async context => {
  await strandConnection(context);
  await assert.doesNotReject(
    withConnection(database.url, other =>
      other.query(`set lock_timeout = '1min'; ${TAKE_LOCK}`),
    ),
  );
});

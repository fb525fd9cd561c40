import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { eventually } from '../../../dev/testing/eventually.js';

const api = await apiForTests();

async function findListener() {
  const [listener] = await api.query(
    "select pid from pg_stat_activity where datname = current_database() and query like 'LISTEN%'",
  );
  return listener;
}

test('gives a lost listening connection’s place back to the pool', async () => {
  const { pid } = await eventually(findListener);
  const [[removed]] = await Promise.all([
    once(api.database.pool, 'remove'),
    api.query('select pg_terminate_backend($1)', [pid]),
  ]);
  assert.equal(removed.processID, pid);
});

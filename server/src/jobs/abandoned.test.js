import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createClientWithApp } from '../../../dev/testing/notifications.js';
import { queueJob } from './queue.js';

const api = await apiForTests();

/** The mail that a booking's job sends after a worker has held it this long. */
async function mailAfterHolding(duration) {
  const { practitioner, book } = await createClientWithApp(api.url);
  await book();
  await api.query(
    'update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval where locked_at is null',
    [practitioner.id, duration],
  );
  await queueJob(api.database.db, 'releaseAbandonedJobs', {});
  await api.runJobs();
  return api.mailbox.sentTo(practitioner.email);
}

test('runs a job again once its worker has been silent for two minutes', async () => {
  assert.equal((await mailAfterHolding('121 seconds')).length, 1);
});

test('leaves a job with a worker that took it just now', async () => {
  assert.deepEqual(await mailAfterHolding('1 second'), []);
});

import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';

// With the worker's growing waits, eight attempts span about half an hour.
const DEFAULT_ATTEMPTS = 8;

const addJob = prepared('add_job', db =>
  db
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(${sql.placeholder('name')}, ${sql.placeholder('payload')}, max_attempts => ${sql.placeholder('maxAttempts')}, job_key => ${sql.placeholder('key')})`,
    ),
);

/**
 * Queues a job that runs only if `tx` commits. A payload holds ids and kinds,
 * never client data. A job with the same `key` replaces one still waiting.
 */
export function queueJob(
  tx,
  name,
  payload,
  { maxAttempts = DEFAULT_ATTEMPTS, key = null } = {},
) {
  return addJob(tx, {
    name,
    payload: JSON.stringify(payload),
    maxAttempts,
    key,
  });
}

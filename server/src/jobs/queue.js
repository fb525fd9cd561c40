import { sql } from 'drizzle-orm';

// With the worker's growing waits, eight attempts span about half an hour.
const DEFAULT_ATTEMPTS = 8;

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
  return tx.execute(
    sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}, max_attempts => ${maxAttempts}, job_key => ${key})`,
  );
}

import { randomUUID } from 'node:crypto';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { loadPlatformActor } from '../access/actors.js';
import { openTask } from '../tasks/automatic.js';
import { announceJob, queueRun } from './changes.js';
import { RunEnded } from './failure.js';
import { scribeJobs } from './tables.js';

// A run is one worker's turn at a job. The queue would hold a killed worker's job
// for four hours, so a run proves that it is alive, and a silent one is replaced.

export const HEARTBEAT_MS = 5000;
const STALLED_AFTER_MS = 60_000;

const isHeldBy = run =>
  and(eq(scribeJobs.id, run.id), eq(scribeJobs.runId, run.runId));

/** The job with a new `runId`, or nothing if it needs no run. */
export async function startRun(db, id, now) {
  const [run] = await db
    .update(scribeJobs)
    .set({
      runId: randomUUID(),
      runCount: sql`${scribeJobs.runCount} + 1`,
      heartbeatAt: now,
    })
    .where(
      and(
        eq(scribeJobs.id, id),
        eq(scribeJobs.state, 'drafting'),
        isNull(scribeJobs.runId),
      ),
    )
    .returning();
  return run;
}

export async function updateRun(db, run, changes) {
  const { rowCount } = await db
    .update(scribeJobs)
    .set(changes)
    .where(isHeldBy(run));
  if (rowCount === 0) {
    throw new RunEnded();
  }
}

export async function failRun(tx, run, error, now) {
  const { rowCount } = await tx
    .update(scribeJobs)
    .set({ state: 'failed', error, runId: null })
    .where(isHeldBy(run));
  if (rowCount === 0) {
    return;
  }
  await openTask(tx, await loadPlatformActor(tx, run.practiceId, now), {
    memberId: run.memberId,
    title: 'Retry or discard recording',
    linkType: 'scribeJob',
    linkId: run.id,
    clientId: run.clientId,
  });
  announceJob(tx, run);
}

async function requeue(tx, condition, now) {
  const jobs = await tx
    .update(scribeJobs)
    .set({ runId: null, stage: 'waiting', heartbeatAt: now })
    .where(condition)
    .returning({ id: scribeJobs.id });
  for (const job of jobs) {
    await queueRun(tx, job.id);
  }
}

export function handBackRun(tx, run, now) {
  return requeue(tx, isHeldBy(run), now);
}

export function requeueStalled(tx, now) {
  const isSilent = lt(scribeJobs.heartbeatAt, new Date(now - STALLED_AFTER_MS));
  return requeue(tx, and(eq(scribeJobs.state, 'drafting'), isSilent), now);
}

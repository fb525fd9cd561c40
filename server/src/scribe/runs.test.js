import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { createSampleTranscriber } from '../../../dev/scribe/standIns.js';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createScribeUser } from '../../../dev/testing/scribe.js';
import scribeJobs from './jobs.js';
import { startRun } from './runs.js';

const api = await apiForTests();

/** Starts the job on a worker that hangs after one passage, until `wake` is called. */
async function startHangingRun(t, job, { abortSignal = t.signal } = {}) {
  const events = new EventEmitter();
  const hangAfterFirst = (path, { fromMs, signal, onPassage }) =>
    createSampleTranscriber().transcribe(path, {
      fromMs,
      async onPassage(passage) {
        await onPassage(passage);
        if (events.emit('hang')) {
          await once(events, 'wake', { signal });
        }
      },
    });
  t.mock.method(api.transcriber, 'transcribe', hangAfterFirst, { times: 1 });
  const run = scribeJobs(api).draftFromRecording(job, { abortSignal });
  await Promise.race([once(events, 'hang'), run]);
  function wake() {
    events.emit('wake');
    return run;
  }
  t.after(wake);
  return { wake };
}

/** A recording, in a world where no worker's heartbeat ever comes. */
async function recordWithoutHeartbeats(t) {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const user = await createScribeUser(api.url);
  return { user, job: await user.record() };
}

function sweepAfter(seconds) {
  api.clock.advance(seconds * 1000);
  return scribeJobs(api).resumeStalledDrafts();
}

test('finishes a job a minute after its worker died', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  await api.query(
    "update graphile_worker._private_jobs set locked_at = now(), locked_by = 'dead'",
  );
  await startHangingRun(t, job);
  await sweepAfter(61);
  await api.runJobs();
  assert.equal((await user.readJob(job)).state, 'ready');
});

test('goes on from the last passage that was saved', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  await startHangingRun(t, job);
  await sweepAfter(61);
  await api.runJobs();
  const { passages } = await user.readEvidence(job);
  assert.deepEqual(
    passages.map(({ startMs }) => startMs),
    [0, 20_000, 40_000, 60_000],
  );
});

test('leaves a job with a worker that was heard from just now', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  await startHangingRun(t, job);
  await sweepAfter(0);
  await api.runJobs();
  const { state, stage } = await user.readJob(job);
  assert.deepEqual([state, stage], ['drafting', 'listening']);
});

test('leaves a slow job with its worker while the heartbeat comes', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  await startHangingRun(t, job);
  api.clock.advance(120_000);
  const query = t.mock.method(api.database.pool, 'query');
  t.mock.timers.tick(5000);
  await new Promise(setImmediate);
  await query.mock.calls[0].result;
  await sweepAfter(0);
  assert.equal((await user.readJob(job)).stage, 'listening');
});

test('lets a worker that was replaced write nothing more', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  const { wake } = await startHangingRun(t, job);
  await sweepAfter(61);
  await api.runJobs();
  const before = [await user.readJob(job), await user.readNote(job)];
  await wake();
  assert.deepEqual([await user.readJob(job), await user.readNote(job)], before);
});

test('hands its job to another worker at once on shutdown', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  const shutdown = new AbortController();
  const { wake } = await startHangingRun(t, job, {
    abortSignal: shutdown.signal,
  });
  shutdown.abort();
  await wake();
  await api.runJobs();
  assert.equal((await user.readJob(job)).state, 'ready');
});

test('gives up on a job whose worker died five times', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  for (let death = 1; death <= 5; death += 1) {
    await startRun(api.database.db, job.id, api.clock.now());
    await sweepAfter(61);
  }
  await api.runJobs();
  assert.equal(
    (await user.readJob(job)).error,
    'Drafting was interrupted too many times.',
  );
});

test('keeps nothing of a recording that is discarded while it is heard', async t => {
  const { user, job } = await recordWithoutHeartbeats(t);
  const { wake } = await startHangingRun(t, job);
  await user.member.delete(`/scribe-jobs/${job.id}`);
  await wake();
  assert.deepEqual(
    await api.query('select from scribe_passages where job_id = $1', [job.id]),
    [],
  );
});

import { loadPlatformActor } from '../access/actors.js';
import { isOutage } from '../database/failures.js';
import { RunEnded, ScribeFailure } from './failure.js';
import { runPipeline } from './pipeline.js';
import { discardRecordings, listNotesPastRetention } from './retention.js';
import {
  failRun,
  handBackRun,
  HEARTBEAT_MS,
  requeueStalled,
  startRun,
  updateRun,
} from './runs.js';

/** Ends the loop if a recording is itself what stops the server. */
const MAX_RUNS_OF_A_JOB = 5;

export const schedule = [
  '* * * * * resumeStalledDrafts',
  '41 * * * * deleteExpiredRecordings',
];

export default function scribeJobs(adapters) {
  const { database, clock, logger } = adapters;

  async function withHeartbeat(run, work) {
    const ended = new AbortController();
    const timer = setInterval(() => {
      updateRun(database.db, run, { heartbeatAt: clock.now() }).catch(() =>
        ended.abort(),
      );
    }, HEARTBEAT_MS);
    try {
      await work(ended.signal);
    } finally {
      clearInterval(timer);
    }
  }

  const fail = (run, reason) =>
    database.transaction(tx => failRun(tx, run, reason, clock.now()));

  async function carryOut(run, signal) {
    try {
      if (run.runCount > MAX_RUNS_OF_A_JOB) {
        throw new ScribeFailure('Drafting was interrupted too many times.');
      }
      await runPipeline(run, adapters, signal);
    } catch (err) {
      if (signal.aborted || err instanceof RunEnded || isOutage(err)) {
        await database.transaction(tx => handBackRun(tx, run, clock.now()));
      } else if (err instanceof ScribeFailure) {
        await fail(run, err.message);
      } else {
        logger.error({ err, scribeJobId: run.id }, 'Drafting failed');
        await fail(run, 'Something went wrong while drafting.');
      }
    }
  }

  return {
    async draftFromRecording({ id }, { abortSignal: shutdown }) {
      const run = await startRun(database.db, id, clock.now());
      if (run) {
        await withHeartbeat(run, ended =>
          carryOut(run, AbortSignal.any([ended, shutdown])),
        );
      }
    },

    resumeStalledDrafts: () =>
      database.transaction(tx => requeueStalled(tx, clock.now())),

    async deleteExpiredRecordings() {
      for (const note of await listNotesPastRetention(
        database.db,
        clock.now(),
      )) {
        const actor = await loadPlatformActor(
          database.db,
          note.practiceId,
          clock.now(),
        );
        await database.transaction(tx => discardRecordings(tx, actor, note.id));
      }
    },
  };
}

import { Logger, run, runOnce } from 'graphile-worker';
import appointmentJobs from '../appointments/jobs.js';
import authJobs, { schedule as authSchedule } from '../auth/jobs.js';
import billingJobs from '../billing/jobs.js';
import clientJobs from '../clients/jobs.js';
import { describeError } from '../logger.js';
import mediaJobs, { schedule as mediaSchedule } from '../media/jobs.js';
import memberJobs from '../members/jobs.js';
import messageJobs from '../messages/jobs.js';
import notificationJobs from '../notifications/jobs.js';
import scribeJobs, { schedule as scribeSchedule } from '../scribe/jobs.js';
import videoJobs, { schedule as videoSchedule } from '../video/jobs.js';

const JOBS_AT_ONCE = 6;

const AREAS = [
  appointmentJobs,
  authJobs,
  billingJobs,
  clientJobs,
  mediaJobs,
  memberJobs,
  messageJobs,
  notificationJobs,
  scribeJobs,
  videoJobs,
];

const SCHEDULE = [
  ...authSchedule,
  ...mediaSchedule,
  ...scribeSchedule,
  ...videoSchedule,
];

/** The queue stores a failure's message, which can hold client data. */
function withPrivateFailures(name, job, logger) {
  return async (payload, helpers) => {
    try {
      await job(payload, helpers);
    } catch (err) {
      logger.error({ err, job: name }, 'A job failed');
      const { type, code } = describeError(err);
      throw new Error(code ?? type);
    }
  };
}

function workerOptions(adapters) {
  const jobs = AREAS.flatMap(area => Object.entries(area(adapters)));
  return {
    pgPool: adapters.database.pool,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
    taskList: Object.fromEntries(
      jobs.map(([name, job]) => [
        name,
        withPrivateFailures(name, job, adapters.logger),
      ]),
    ),
  };
}

export function startWorker(adapters) {
  return run({
    ...workerOptions(adapters),
    concurrency: JOBS_AT_ONCE,
    crontab: SCHEDULE.join('\n'),
  });
}

/** Runs the jobs that are due, and returns when none is left. */
export function runDueJobs(adapters) {
  return runOnce(workerOptions(adapters));
}

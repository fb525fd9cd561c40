import { Logger, parseCrontab, run, runOnce } from 'graphile-worker';
import appointmentJobs from '../appointments/jobs.js';
import authJobs, { schedule as authSchedule } from '../auth/jobs.js';
import billingJobs from '../billing/jobs.js';
import clientJobs from '../clients/jobs.js';
import { openPool } from '../database/pool.js';
import intakeJobs, { schedule as intakeSchedule } from '../intake/jobs.js';
import { describeError } from '../logger.js';
import mediaJobs, { schedule as mediaSchedule } from '../media/jobs.js';
import memberJobs from '../members/jobs.js';
import messageJobs from '../messages/jobs.js';
import notificationJobs from '../notifications/jobs.js';
import scribeJobs, { schedule as scribeSchedule } from '../scribe/jobs.js';
import videoJobs, { schedule as videoSchedule } from '../video/jobs.js';
import abandonedJobs, { schedule as abandonedSchedule } from './abandoned.js';

// Jobs that wait on another server have slots of their own, so that a server
// that hangs holds up no other kind of job.
const OUTSIDE_LANES = [
  {
    slots: 3,
    names: [
      'emailInvoice',
      'emailMessageNotice',
      'emailNotification',
      'emailVisit',
      'sendInvite',
    ],
  },
  { slots: 3, names: ['pushNotification', 'textNotification'] },
  { slots: 2, names: ['draftFromRecording'] },
];
const SLOTS_FOR_THE_REST = 2;

// For taking and finishing jobs; their own queries use the requests' pool. Each
// lane keeps one connection, on which it hears of a scheduled job every minute.
const QUEUE_POOL = { size: 7, silenceLimitMs: 75_000 };

const AREAS = [
  abandonedJobs,
  appointmentJobs,
  authJobs,
  billingJobs,
  clientJobs,
  intakeJobs,
  mediaJobs,
  memberJobs,
  messageJobs,
  notificationJobs,
  scribeJobs,
  videoJobs,
];

const SCHEDULE = [
  ...abandonedSchedule,
  ...authSchedule,
  ...intakeSchedule,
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

function listJobs(adapters) {
  return AREAS.flatMap(area => Object.entries(area(adapters))).map(
    ([name, job]) => [name, withPrivateFailures(name, job, adapters.logger)],
  );
}

function workerOptions(pgPool, jobs) {
  return {
    pgPool,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
    taskList: Object.fromEntries(jobs),
  };
}

export async function startWorker(adapters) {
  const { settings, logger } = adapters;
  const pool = openPool(settings.DATABASE_URL, logger, QUEUE_POOL);
  const jobs = listJobs(adapters);
  const mainLane = { slots: SLOTS_FOR_THE_REST, schedule: SCHEDULE };
  const laneOf = name =>
    OUTSIDE_LANES.find(lane => lane.names.includes(name)) ?? mainLane;

  function startLane(lane) {
    const { slots, schedule = [] } = lane;
    const ownJobs = jobs.filter(([name]) => laneOf(name) === lane);
    return run({
      ...workerOptions(pool, ownJobs),
      concurrency: slots,
      parsedCronItems: parseCrontab(schedule.join('\n')),
    });
  }
  const lanes = await Promise.all([mainLane, ...OUTSIDE_LANES].map(startLane));

  return {
    async stop() {
      await Promise.all(lanes.map(lane => lane.stop()));
      // The last job's outcome may be waiting for a connection. The pool serves
      // in order, so this lets it have one before the pool ends.
      await pool.query('select').finally(() => pool.end());
    },
  };
}

/** Runs the jobs that are due, and returns when none is left. */
export function runDueJobs(adapters) {
  return runOnce(workerOptions(adapters.database.pool, listJobs(adapters)));
}

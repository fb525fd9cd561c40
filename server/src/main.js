import { createAdapters } from './adapters.js';
import { buildApp } from './app.js';
import { isOutage } from './database/failures.js';
import { requireMigrated } from './database/migrations.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { requireWritable } from './media/store.js';
import { readSettings } from './settings.js';
import { runCommand, StartupError } from './startup.js';

// Under the 30 seconds that many process managers allow before they kill.
const SHUTDOWN_LIMIT_MS = 25_000;

function logCrashes(logger) {
  // Node would print the error's message, which can hold client data.
  process.on('uncaughtException', err => {
    logger.fatal({ err }, 'The server crashed');
    process.exit(1);
  });
  // graphile-worker saves a job's outcome without awaiting it. When that fails,
  // the job stays locked until `releaseAbandonedJobs` frees it.
  process.on('unhandledRejection', err => {
    if (!isOutage(err)) {
      throw err;
    }
    logger.warn({ err }, 'The database was out of reach of background work');
  });
}

async function listen(app, { HOST, PORT }) {
  await app.ready();
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    throw new StartupError(
      `Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`,
    );
  }
}

async function shutDown(app, worker, { database, logger }) {
  logger.info('Shutting down');
  setTimeout(() => {
    logger.error('Work was still under way at the end of the shutdown');
    process.exit(1);
  }, SHUTDOWN_LIMIT_MS).unref();

  // Or a connection that is busy now would be kept open after its reply.
  app.server.keepAliveTimeout = 1;
  await Promise.all([app.close(), worker.stop()]);
  await database.close();
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  await requireMigrated(settings.DATABASE_URL);
  await requireWritable(settings.MEDIA_DIR);

  // Not `once`: under npm, one Ctrl-C arrives twice.
  const stopRequested = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const adapters = createAdapters(settings, createLogger(settings.LOG_LEVEL));
  const app = await buildApp(adapters);
  await listen(app, settings);
  logCrashes(adapters.logger);
  const worker = await startWorker({ ...adapters, io: app.io });

  await stopRequested;
  await shutDown(app, worker, adapters);
});

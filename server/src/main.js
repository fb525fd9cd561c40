import { createAdapters } from './adapters.js';
import { buildApp } from './app.js';
import { withConnection } from './database/connect.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { readSettings } from './settings.js';
import { runCommand } from './startup.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await withConnection(settings.DATABASE_URL, connection =>
    connection.query('select'),
  );

  const logger = createLogger(settings.LOG_LEVEL);
  const adapters = createAdapters(settings, logger);
  const app = await buildApp(adapters);
  const worker = await startWorker({ ...adapters, io: app.io });
  await app.listen({ host: settings.HOST, port: settings.PORT });

  async function shutDown() {
    await Promise.all([app.close(), worker.stop()]);
    await adapters.database.close();
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);

  // Node would print the error's message, which can hold client data.
  process.on('uncaughtException', err => {
    logger.fatal({ err }, 'The server crashed');
    process.exit(1);
  });
});

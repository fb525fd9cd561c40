import getPort from 'get-port';
import { createAdapters } from '../../server/src/adapters.js';
import { buildApp } from '../../server/src/app.js';
import { runDueJobs, startWorker } from '../../server/src/jobs/worker.js';
import { createLogger } from '../../server/src/logger.js';
import { readSettings } from '../../server/src/settings.js';
import {
  createSampleDrafter,
  createSampleTranscriber,
} from '../scribe/standIns.js';
import { PLATFORM_KEY, TOKEN_SECRET } from '../secrets.js';
import { createClock } from './clock.js';
import devRoutes from './devRoutes.js';
import { startGateway } from './gateway.js';
import { startMailbox } from './mailbox.js';
import { startSignOnProvider } from './signOnProvider.js';

/** The preview calls from a browser at another port, which a phone never does. */
function admitPreview(app) {
  app.options(
    '*',
    { config: { access: 'public' }, schema: { hide: true } },
    async () => '',
  );
  app.addHook('onSend', async (request, reply) => {
    reply.headers({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': '*, Authorization',
      'Access-Control-Expose-Headers': '*',
    });
  });
}

/**
 * The real API, handed a stand-in for each address that `settings` leaves out.
 * `settings` needs DATABASE_URL and MEDIA_DIR; `adapters` replaces any adapter.
 */
export async function startApi(options) {
  const mailbox = await startMailbox();
  const gateway = await startGateway();
  const signOnProvider = await startSignOnProvider();
  const port = options.settings.PORT ?? (await getPort({ host: '127.0.0.1' }));
  const settings = readSettings({
    TOKEN_SECRET,
    PLATFORM_KEY,
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: 'error',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Chicory <no-reply@chicory.example>',
    PUSH_URL: `${gateway.url}/push`,
    TEXT_URL: `${gateway.url}/text`,
    ...options.settings,
  });

  const real = createAdapters(
    settings,
    createLogger(settings.LOG_LEVEL, options.logDestination),
  );
  const adapters = {
    ...real,
    clock: createClock(),
    identityProvider: real.identityProvider ?? signOnProvider.adapter,
    transcriber: real.transcriber ?? createSampleTranscriber(),
    drafter: real.drafter ?? createSampleDrafter(),
    ...options.adapters,
  };

  const app = await buildApp(adapters);
  admitPreview(app);
  app.register(devRoutes, { ...adapters, mailbox, gateway, signOnProvider });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const forJobs = { ...adapters, io: app.io };
  const worker = options.worker ? await startWorker(forJobs) : null;

  return {
    ...adapters,
    url: `http://127.0.0.1:${port}`,
    app,
    mailbox,
    gateway,
    runJobs: () => runDueJobs(forJobs),
    async close() {
      await Promise.all([app.close(), worker?.stop()]);
      await Promise.all([
        real.database.close(),
        mailbox.close(),
        gateway.close(),
        signOnProvider.close(),
      ]);
    },
  };
}

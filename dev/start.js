import { once } from 'node:events';
import { join } from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { findUser } from '../server/src/auth/users.js';
import { runCommand, StartupError } from '../server/src/startup.js';
import { seedDemo } from './demo/index.js';
import { DEMO_LOGINS } from './demo/people.js';
import startFaults from './faults/startFaults.js';
import { runExpo, startPreview } from './preview/serve.js';
import { PASSWORD, PLATFORM_KEY } from './secrets.js';
import { devDatabaseName, prepareDatabase } from './server/databases.js';
import { startApi } from './server/startApi.js';

const ROOT = join(import.meta.dirname, '..');
const { HOST = '127.0.0.1', PORT = '3000', ...environment } = process.env;
const apiUrl = `http://${HOST}:${PORT}`;

const freePortFrom = first => getPort({ port: portNumbers(first, first + 20) });

/** The real API on a private port, behind the layer that scripts failures. */
async function startBackend() {
  const databaseUrl = await prepareDatabase(devDatabaseName);
  const port = Number(PORT);
  if ((await getPort({ host: HOST, port })) !== port) {
    throw new StartupError(`Port ${PORT} is in use. Set PORT to a free one.`);
  }

  const api = await startApi({
    worker: true,
    settings: {
      PUBLIC_URL: apiUrl,
      MEDIA_DIR: join(ROOT, '.dev', 'media'),
      ...environment,
      DATABASE_URL: databaseUrl,
    },
  });
  if (!(await findUser(api.database.db, DEMO_LOGINS.owner.email))) {
    console.log('Setting up the demo practice…');
    await seedDemo(api);
  }
  const faults = await startFaults({ apiUrl: api.url, host: HOST, port });

  return async function stop() {
    await faults.close();
    await api.close();
  };
}

function printWelcome({ previewUrl, metroPort }) {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, name, role }) => `  ${email.padEnd(28)}${name}, ${role}`,
  );
  console.log(`
Chicory is running. Ctrl-C stops it.

  Preview   ${previewUrl}  (the first visit waits for the bundle)
  Metro     http://localhost:${metroPort}  (for npm run android, npm run ios)
  API       ${apiUrl}  (platform key ${environment.PLATFORM_KEY ? 'as set' : PLATFORM_KEY})
  Mailbox   ${apiUrl}/dev/mail

Sign in with the password ${PASSWORD} as
${logins.join('\n')}
`);
}

await runCommand(async () => {
  // Heard from the start, so that Ctrl-C never leaves the demo practice half made.
  const stopRequested = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  const stopBackend = await startBackend();

  const metroPort = await freePortFrom(8081);
  const metro = runExpo(
    ['start', ROOT, '--dev-client', '--port', String(metroPort)],
    {
      EXPO_PUBLIC_API_URL: environment.EXPO_PUBLIC_API_URL ?? apiUrl,
    },
  );
  const preview = startPreview({ port: await freePortFrom(8082), apiUrl });
  printWelcome({ previewUrl: preview.url, metroPort });

  await stopRequested;
  metro.kill();
  preview.child.kill();
  await stopBackend();
});

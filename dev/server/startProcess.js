import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { PLATFORM_KEY, TOKEN_SECRET } from '../secrets.js';
import { eventually } from '../testing/eventually.js';

const MAIN = join(import.meta.dirname, '../../server/src/main.js');
/** As in `npm run server`. */
const HEAP_LIMIT = '--max-old-space-size=512';
const INFO_LINE = '{"level":30,';

/**
 * The production server as a child process, once it answers. `settings` needs
 * DATABASE_URL and MEDIA_DIR. `problems` collects its warnings and errors,
 * unless `log` is a file descriptor for them.
 */
export async function startProcess(
  settings,
  { entry = MAIN, execArgv = [], log = 'pipe' } = {},
) {
  const port = settings.PORT ?? (await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const child = fork(entry, {
    execArgv: [HEAP_LIMIT, ...execArgv],
    stdio: ['ignore', log, 'inherit', 'ipc'],
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      TOKEN_SECRET,
      PLATFORM_KEY,
      PORT: port,
      PUBLIC_URL: url,
      ...settings,
    },
  });
  const closed = once(child, 'close');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  child.once('close', () => process.off('exit', kill));

  const problems = [];
  if (child.stdout) {
    createInterface(child.stdout).on('line', line => {
      if (!line.startsWith(INFO_LINE)) {
        problems.push(line);
      }
    });
  }

  const isHealthy = () =>
    fetch(`${url}/health`).then(
      reply => reply.ok,
      () => false,
    );
  await eventually(async () => !isRunning() || (await isHealthy()));
  if (!isRunning()) {
    throw new Error(`The server did not start.\n${problems.join('\n')}`);
  }

  return {
    url,
    port,
    child,
    pid: child.pid,
    problems,
    isRunning,
    isHealthy,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await closed;
      return code;
    },
  };
}

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { PLATFORM_KEY, TOKEN_SECRET } from '../../../dev/secrets.js';
import { createDeployment } from '../../../dev/testing/deployment.js';
import { startTcpServer } from '../../../dev/testing/tcpServer.js';
import { newSecret } from '../auth/tokens.js';

const SERVER = 'server/src/main.js';
const MIGRATE = 'server/src/migrate.js';
const COMMANDS = {
  'npm run server': SERVER,
  'npm run db:migrate': MIGRATE,
  'npm run dev': 'dev/start.js',
  'npm test': 'dev/testing/run.js',
};

const deployment = await createDeployment();
const hangsUp = await startTcpServer(socket => socket.destroy());
after(() => Promise.all([deployment.close(), hangsUp.close()]));

/** The one line that an entry point prints as it stops with exit code 1. */
async function refusalOf(entry, settings) {
  const { code, stderr } = await promisify(execFile)(
    process.execPath,
    [entry],
    {
      cwd: new URL('../../..', import.meta.url),
      timeout: 120_000,
      env: {
        PGPASSWORD: process.env.PGPASSWORD,
        PUBLIC_URL: 'https://api.example.com',
        PORT: hangsUp.port,
        TOKEN_SECRET,
        PLATFORM_KEY,
        ...deployment.settings,
        ...settings,
      },
    },
  ).catch(failure => failure);
  assert.equal(code, 1);
  assert.match(stderr, /^.+\n$/);
  return stderr.trim();
}

test('stops with the name of a missing setting', async () => {
  assert.equal(
    await refusalOf(SERVER, { TOKEN_SECRET: undefined }),
    'TOKEN_SECRET is missing.',
  );
});

for (const [command, entry] of Object.entries(COMMANDS)) {
  test(`${command} names DATABASE_URL when PostgreSQL is out of reach`, async () => {
    const DATABASE_URL = `postgres://chicory@127.0.0.1:${hangsUp.port}/chicory`;
    assert.match(
      await refusalOf(entry, { DATABASE_URL }),
      /^Cannot use PostgreSQL at .* set DATABASE_URL/,
    );
  });

  test(`${command} names DATABASE_URL when it is no address`, async () => {
    assert.match(
      await refusalOf(entry, { DATABASE_URL: 'postgres://127.0.0.1:port' }),
      /^DATABASE_URL is not an address like/,
    );
  });
}

test('keeps the database password out of its refusal', async () => {
  const secret = newSecret();
  const DATABASE_URL = `postgres://chicory:${secret}@127.0.0.1:${hangsUp.port}`;
  const refusal = await refusalOf(MIGRATE, { DATABASE_URL });
  assert.equal(refusal.includes(secret), false);
});

test('refuses a database that was never migrated', async context => {
  const empty = await createDeployment();
  context.after(empty.close);
  await empty.query('drop schema drizzle cascade');
  assert.match(await refusalOf(SERVER, empty.settings), /npm run db:migrate/);
});

test('refuses a database that lacks the newest migration', async context => {
  const behind = await createDeployment();
  context.after(behind.close);
  await behind.query(`
    delete from drizzle.__drizzle_migrations
    where id = (select max(id) from drizzle.__drizzle_migrations)`);
  assert.match(await refusalOf(SERVER, behind.settings), /npm run db:migrate/);
});

test('names MEDIA_DIR when it is not a folder', async () => {
  assert.match(
    await refusalOf(SERVER, { MEDIA_DIR: 'package.json' }),
    /^MEDIA_DIR is not a folder/,
  );
});

test('names PORT when it is in use', async () => {
  assert.match(
    await refusalOf(SERVER, { PORT: hangsUp.port }),
    /EADDRINUSE.* PORT/,
  );
});

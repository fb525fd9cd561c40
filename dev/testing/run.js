import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, normalize } from 'node:path';
import { runCommand } from '../../server/src/startup.js';
import { checkDatabaseServer } from '../server/databases.js';

// `npm test` runs everything; `npm test -- <path>…` runs the tests under those paths.

const NODE_TEST_FOLDERS = ['domain', 'server/src', 'dev', 'bench'];
const JEST_WORKERS = Math.min(availableParallelism(), 3);

const wanted = process.argv.slice(2).map(normalize);

async function findTests(folder, pattern) {
  const names = await readdir(folder, { recursive: true });
  return names
    .map(name => join(folder, name))
    .filter(path => pattern.test(path) && !path.includes('node_modules'))
    .filter(
      path =>
        wanted.length === 0 || wanted.some(start => path.startsWith(start)),
    );
}

async function runNode(args, environment) {
  const child = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) {
    process.exitCode = 1;
  }
}

function runNodeTests(files) {
  return runNode([
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=3',
    ...files,
  ]);
}

/** The server does not load inside Jest, so each worker is lent one from here. */
async function runAppTests(files) {
  const { startTestApi } = await import('./testApi.js');
  const workers = Math.min(JEST_WORKERS, files.length);
  const apis = await Promise.all(
    Array.from({ length: workers }, () => startTestApi({ worker: true })),
  );
  await runNode(
    [
      'node_modules/jest/bin/jest.js',
      `--maxWorkers=${workers}`,
      '--runTestsByPath',
      ...files,
    ],
    {
      TEST_API_URLS: apis.map(api => api.url).join(' '),
      TEST_DATABASE_URLS: apis.map(api => api.settings.DATABASE_URL).join(' '),
    },
  );
  await Promise.all(apis.map(api => api.close()));
}

function runBrowserTests(files) {
  return runNode([
    'node_modules/@playwright/test/cli.js',
    'test',
    '--config=e2e/playwright.config.js',
    ...files,
  ]);
}

await runCommand(async () => {
  await checkDatabaseServer();
  const nodeTests = await Promise.all(
    NODE_TEST_FOLDERS.map(folder => findTests(folder, /\.test\.js$/)),
  );
  const suites = [
    { run: runNodeTests, files: nodeTests.flat() },
    { run: runAppTests, files: await findTests('__tests__', /\.test\.jsx?$/) },
    { run: runBrowserTests, files: await findTests('e2e', /\.spec\.js$/) },
  ].filter(suite => suite.files.length > 0);

  if (suites.length === 0) {
    console.error(`There are no tests under ${wanted.join(', ')}.`);
    process.exitCode = 1;
  }
  for (const { run, files } of suites) {
    await run(files);
  }
});

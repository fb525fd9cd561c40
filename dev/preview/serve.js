import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the preview. Returns the child process. */
export function runExpo(args, env) {
  return spawn(process.execPath, [EXPO, ...args], {
    cwd: import.meta.dirname,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}

/** Serves the preview with fast refresh. The first visit waits for the bundle. */
export function startPreview({ port, apiUrl }) {
  const child = runExpo(['start', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  return { url: `http://localhost:${port}`, child };
}

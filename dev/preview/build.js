import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { runExpo } from './serve.js';

const OUTPUT = join(import.meta.dirname, '../../build/preview');

/** Bundles the preview into build/preview, and leaves no bundler running. */
export default async function buildPreview({ release = false } = {}) {
  const child = runExpo([
    'export',
    '--platform',
    'web',
    ...(release ? [] : ['--dev']),
    '--output-dir',
    OUTPUT,
  ]);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error('The preview did not bundle. The cause is printed above.');
  }
}

async function sendFile(request, response) {
  const { pathname } = new URL(request.url, 'http://127.0.0.1');
  try {
    response.end(
      await readFile(join(OUTPUT, pathname === '/' ? 'index.html' : pathname)),
    );
  } catch {
    response.writeHead(404).end();
  }
}

export async function serveBuiltPreview() {
  const server = createServer(sendFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
  };
}

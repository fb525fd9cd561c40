import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { RunEnded } from '../failure.js';
import { decodeFrames } from './decode.js';

/** Decodes on a PATH that holds only this script as ffmpeg, or nothing. */
async function decodeWith(t, script) {
  const folder = await mkdtemp(join(tmpdir(), 'chicory-audio-'));
  t.after(() => rm(folder, { recursive: true }));
  process.env.PATH = folder;
  if (script) {
    await writeFile(join(folder, 'ffmpeg'), `#!/bin/sh\n${script}`, {
      mode: 0o700,
    });
  }
  await writeFile(join(folder, 'visit'), Buffer.alloc(5000));
  return buffer(decodeFrames(join(folder, 'visit')));
}

test('says so when ffmpeg is not installed', async t => {
  await assert.rejects(decodeWith(t), {
    message: 'The server needs ffmpeg to read recordings.',
  });
});

test('does not blame the recording when ffmpeg is told to stop', async t => {
  await assert.rejects(decodeWith(t, 'exit 255'), RunEnded);
});

import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import {
  fan,
  pcmOf,
  silence,
  together,
  voice,
} from '../../../../dev/testing/sounds.js';
import { FRAME_BYTES } from './pcm.js';
import { markSpeech } from './speech.js';
import { cutIntoWindows } from './windows.js';

function windowsIn(...sounds) {
  const pcm = pcmOf(...sounds);
  const frames = Array.from({ length: pcm.length / FRAME_BYTES }, (_, index) =>
    pcm.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES),
  );
  return Readable.from(cutIntoWindows(markSpeech(frames))).toArray();
}

const inSeconds = windows =>
  windows.map(({ startMs, endMs }) => [
    Math.round(startMs / 1000),
    Math.round(endMs / 1000),
  ]);

test('finds no speech in silence', async () => {
  assert.deepEqual(await windowsIn(silence(20)), []);
});

test('finds no speech in a fan that is switched on and off', async () => {
  assert.deepEqual(await windowsIn(silence(3), fan(20), silence(3)), []);
});

test('finds a voice over a fan', async () => {
  const windows = await windowsIn(fan(10), together(voice(5), fan(5)), fan(10));
  assert.deepEqual(inSeconds(windows), [[10, 15]]);
});

test('finds a faint voice', async () => {
  const windows = await windowsIn(silence(2), voice(5, 0.003), silence(2));
  assert.deepEqual(inSeconds(windows), [[2, 7]]);
});

test('finds a one-word answer', async () => {
  const windows = await windowsIn(silence(10), voice(0.25), silence(10));
  assert.equal(windows.length, 1);
});

test('keeps a short pause inside its window', async () => {
  const windows = await windowsIn(voice(3), silence(2), voice(3));
  assert.deepEqual(inSeconds(windows), [[0, 8]]);
});

test('leaves out a long silence', async () => {
  const windows = await windowsIn(voice(3), silence(15), voice(3));
  assert.deepEqual(inSeconds(windows), [
    [0, 3],
    [18, 21],
  ]);
});

test('cuts long speech at a pause', async () => {
  const windows = await windowsIn(voice(24), silence(0.5), voice(15.5));
  assert.deepEqual(inSeconds(windows), [
    [0, 24],
    [24, 40],
  ]);
});

test('cuts speech with no pause at 30 seconds, and loses none of it', async () => {
  const windows = await windowsIn(voice(40));
  assert.deepEqual(inSeconds(windows), [
    [0, 30],
    [30, 40],
  ]);
  assert.equal(windows[1].startMs, windows[0].endMs);
});

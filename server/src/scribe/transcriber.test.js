import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { startModelServer } from '../../../dev/testing/modelServer.js';
import { fan, pcmOf, silence, voice } from '../../../dev/testing/sounds.js';
import { toWav } from './audio/pcm.js';
import { createTranscriber } from './transcriber.js';

const skip =
  spawnSync('ffmpeg', ['-version']).error && 'ffmpeg is not installed';

const folder = await mkdtemp(join(tmpdir(), 'chicory-audio-'));
after(() => rm(folder, { recursive: true }));

/** Encoded as the phone records. */
const aacOf = (...sounds) =>
  execFileSync(
    'ffmpeg',
    '-v error -i - -ar 44100 -b:a 64k -aac_coder fast -f adts -'.split(' '),
    {
      input: toWav(pcmOf(...sounds)),
      maxBuffer: Infinity,
    },
  );

async function save(bytes) {
  const path = join(folder, randomUUID());
  await writeFile(path, bytes);
  return path;
}

async function transcribe(
  t,
  bytes,
  { reply = { body: { text: ' Hello.\n' } }, fromMs } = {},
) {
  const { url, requests } = await startModelServer(t, () => reply);
  const passages = [];
  const { durationMs, gaps } = await createTranscriber({
    url,
    model: 'whisper',
  }).transcribe(await save(bytes), {
    fromMs,
    onPassage: passage => passages.push(passage),
  });
  const starts = passages.map(({ startMs }) => Math.round(startMs / 1000));
  return {
    requests,
    passages,
    starts,
    gaps,
    seconds: Math.round(durationMs / 1000),
  };
}

const hearing = text => ({ reply: { body: { text } } });

describe('the transcriber', { skip }, () => {
  test('times each passage by its place in the file', async t => {
    const { starts } = await transcribe(
      t,
      aacOf(silence(2), voice(2), silence(8), voice(2)),
    );
    assert.deepEqual(starts, [2, 12]);
  });

  test('measures the whole file, with the silence at its end', async t => {
    const { seconds } = await transcribe(t, aacOf(voice(2), silence(7)));
    assert.equal(seconds, 9);
  });

  test('finds the stretch in which the microphone gave no signal', async t => {
    const { gaps } = await transcribe(t, aacOf(fan(2), silence(8), fan(2)));
    assert.deepEqual(
      gaps.map(gap =>
        [gap.startMs, gap.endMs].map(ms => Math.round(ms / 1000)),
      ),
      [[2, 10]],
    );
  });

  test('does not take a room in which nobody speaks for a gap', async t => {
    assert.deepEqual((await transcribe(t, aacOf(fan(10)))).gaps, []);
  });

  test('hears the start of a file that ends in rubbish', async t => {
    const brokenFrame = Buffer.from('fff15040017ffcffffffff', 'hex');
    const file = Buffer.concat([
      aacOf(voice(2)),
      Buffer.alloc(50_000, brokenFrame),
    ]);
    assert.deepEqual((await transcribe(t, file)).starts, [0]);
  });

  test('sends only the two fields that every speech server takes', async t => {
    const { requests } = await transcribe(t, aacOf(voice(2)));
    const { file, ...rest } = requests[0].body;
    assert.deepEqual(
      [requests[0].path, file.type, rest],
      ['/v1/audio/transcriptions', 'audio/wav', { model: 'whisper' }],
    );
  });

  test('sends nothing of two minutes of silence', async t => {
    const { requests } = await transcribe(t, aacOf(silence(120)));
    assert.deepEqual(requests, []);
  });

  test('sends nothing of two minutes of fan noise', async t => {
    const { requests } = await transcribe(t, aacOf(fan(120)));
    assert.deepEqual(requests, []);
  });

  test('does not send again what was already heard', async t => {
    const { starts } = await transcribe(
      t,
      aacOf(voice(2), silence(8), voice(2)),
      { fromMs: 3000 },
    );
    assert.deepEqual(starts, [10]);
  });

  test('reads a file whose last frame is torn', async t => {
    const { seconds } = await transcribe(t, aacOf(voice(4)).subarray(0, -301));
    assert.equal(seconds, 4);
  });

  test('takes a file torn in its first frame as empty', async t => {
    const { seconds } = await transcribe(t, aacOf(voice(1)).subarray(0, 20));
    assert.equal(seconds, 0);
  });

  test('says so when a file is not audio', async t => {
    await assert.rejects(transcribe(t, Buffer.alloc(5000, 'text')), {
      message: 'The recording could not be read.',
    });
  });

  test('notices an error that comes with status 200', async t => {
    const reply = { body: { error: 'failed to process audio' } };
    await assert.rejects(transcribe(t, aacOf(voice(2)), { reply }), {
      message: 'The speech server sent a reply that could not be used.',
    });
  });

  test('makes no passage of the names of sounds', async t => {
    const { passages } = await transcribe(
      t,
      aacOf(voice(2)),
      hearing(' [BLANK_AUDIO]\n (door closes)\n'),
    );
    assert.deepEqual(passages, []);
  });

  test('keeps one copy of a phrase on which the model stuck', async t => {
    const { passages } = await transcribe(
      t,
      aacOf(voice(2)),
      hearing(`No, no, no.${' It hurts.'.repeat(12)}`),
    );
    assert.equal(passages[0].text, 'No, no, no. It hurts.');
  });

  test('clips the moment that is asked for', async t => {
    const { url } = await startModelServer(t, () => ({}));
    const path = await save(aacOf(silence(20), voice(1), silence(5)));
    const wav = await createTranscriber({ url }).clip(path, {
      startMs: 20_010,
      endMs: 20_910,
    });
    const pcm = execFileSync('ffmpeg', '-v error -i - -f s16le -'.split(' '), {
      input: wav,
    });
    assert.equal(pcm.length, pcmOf(voice(0.9)).length);
    assert.ok(pcm.filter(byte => byte !== 0).length > pcm.length / 2);
  });
});

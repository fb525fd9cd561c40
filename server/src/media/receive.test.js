import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { pdfFile, sendChunk, uploadFile } from '../../../dev/testing/media.js';
import { createCorrespondents } from '../../../dev/testing/messages.js';

const api = await apiForTests();
const { mediaStore } = api;
const { practitioner, addMember } = await createCorrespondents(api.url);

const CHUNK = 500;

const storedBytes = file => readFile(mediaStore.pathOf(file.key));

/** Sends as a restarted phone does: from the start, then from where it is told. */
async function sendInChunks(file, chunkLimit = Infinity) {
  let upload = { received: 0 };
  for (let sent = 0; sent < chunkLimit && !upload.complete; sent += 1) {
    const { received } = upload;
    upload = (await sendChunk(practitioner, file, received, received + CHUNK))
      .body;
  }
}

for (const chunksBeforeCut of [1, 2, 3, 4, 5]) {
  test(`finishes with identical bytes when cut after chunk ${chunksBeforeCut} of 5`, async () => {
    const file = pdfFile(4.5 * CHUNK);
    await sendInChunks(file, chunksBeforeCut);
    await sendInChunks(file);
    assert.deepEqual(await storedBytes(file), file.bytes);
  });
}

test('overwrites bytes that a crash left past the last stored chunk', async () => {
  const file = pdfFile();
  await sendInChunks(file, 1);
  await mediaStore.write(file.key, 'file', Buffer.alloc(5000), CHUNK);
  await sendInChunks(file);
  assert.deepEqual(await storedBytes(file), file.bytes);
});

test('stores a chunk once when it arrives five times at once', async () => {
  const file = pdfFile();
  await Promise.all([1, 2, 3, 4, 5].map(() => sendInChunks(file, 1)));
  assert.deepEqual(await storedBytes(file), file.bytes.subarray(0, CHUNK));
});

test('answers a chunk that skips ahead with where to resume', async () => {
  const file = pdfFile();
  await sendInChunks(file, 1);
  const { body } = await sendChunk(practitioner, file, 3 * CHUNK);
  assert.deepEqual([body.received, body.complete], [CHUNK, false]);
});

test('refuses more bytes than the stated size', async () => {
  const { key, mime, bytes } = pdfFile(200);
  const { status } = await practitioner.post(
    `/media?key=${key}&mime=${mime}&size=100&offset=0`,
    bytes,
  );
  assert.equal(status, 400);
});

test('refuses a chunk of more than 1 MB', async () => {
  const { status } = await sendChunk(
    practitioner,
    pdfFile(1_048_577),
    0,
    Infinity,
  );
  assert.equal(status, 413);
});

test('refuses a chunk sent as JSON', async () => {
  const { key, mime } = pdfFile();
  const { body } = await practitioner.post(
    `/media?key=${key}&mime=${mime}&size=9&offset=0`,
    { data: '%PDF-' },
  );
  assert.equal(body.message, 'Send the chunk as application/octet-stream');
});

test('refuses a chunk for a colleague’s upload', async () => {
  const file = pdfFile();
  await sendInChunks(file, 1);
  const { body } = await sendChunk(await addMember('admin'), file, CHUNK);
  assert.equal(body.code, 'id_taken');
});

test('never changes a finished file', async () => {
  const file = pdfFile();
  await uploadFile(practitioner, file);
  await sendChunk(practitioner, {
    ...file,
    bytes: Buffer.alloc(2000, '%PDF-'),
  });
  assert.deepEqual(await storedBytes(file), file.bytes);
});

test('takes a chunk with no offset as the first', async () => {
  const { key, mime, bytes } = pdfFile();
  const query = new URLSearchParams({ key, mime, size: bytes.length });
  const { body } = await practitioner.post(`/media?${query}`, bytes);
  assert.equal(body.complete, true);
});

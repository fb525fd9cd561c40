import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  audioFile,
  heicFile,
  pdfFile,
  sendChunk,
} from '../../../dev/testing/media.js';
import {
  createCorrespondents,
  sendMessage,
} from '../../../dev/testing/messages.js';

const api = await apiForTests();
const { practitioner, client, platform, addMember } =
  await createCorrespondents(api.url);

test('accepts a PDF of exactly 10 MB', async () => {
  const message = await sendMessage(practitioner, client, '', [
    pdfFile(10_485_760),
  ]);
  assert.equal(message.attachments[0].size, 10_485_760);
});

test('refuses a PDF one byte larger, at its first chunk', async () => {
  const { status, body } = await sendChunk(practitioner, pdfFile(10_485_761));
  assert.deepEqual(
    [status, body.message],
    [413, 'An attachment can be at most 10 MB.'],
  );
});

test('refuses HEIC bytes labelled as JPEG', async () => {
  const { status, body } = await sendChunk(practitioner, heicFile());
  assert.equal(status, 422);
  assert.match(body.message, /Only JPEG, PNG and PDF/);
});

test('checks the true type when the first chunk is a single byte', async () => {
  const file = heicFile();
  await sendChunk(practitioner, file, 0, 1);
  const { body } = await sendChunk(practitioner, file, 1);
  assert.equal(body.code, 'wrong_type');
});

test('refuses a type that is not on the list', async () => {
  const { body } = await sendChunk(practitioner, {
    ...pdfFile(),
    mime: 'text/html',
  });
  assert.equal(body.code, 'wrong_type');
});

test('refuses an empty file', async () => {
  const { body } = await sendChunk(practitioner, pdfFile(0));
  assert.equal(body.message, 'This file is empty');
});

test('accepts a recording larger than any attachment', async () => {
  const { status } = await sendChunk(practitioner, audioFile(45_000_000));
  assert.equal(status, 200);
});

test('refuses a recording of more than 100 MB', async () => {
  const query = `key=${randomUUID()}&mime=audio/aac&size=104857601&offset=0`;
  const { status } = await practitioner.post(
    `/media?${query}`,
    audioFile().bytes,
  );
  assert.equal(status, 413);
});

test('takes no recording from the front desk', async () => {
  const { status } = await sendChunk(await addMember('frontdesk'), audioFile());
  assert.equal(status, 403);
});

test('takes no recording from the client app', async () => {
  const { status } = await sendChunk(platform, audioFile());
  assert.equal(status, 403);
});

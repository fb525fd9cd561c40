import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@chicory/domain/dates';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { pdfFile, sendChunk, uploadFile } from '../../../dev/testing/media.js';
import {
  createCorrespondents,
  sendMessage,
} from '../../../dev/testing/messages.js';
import mediaJobs from './jobs.js';

const api = await apiForTests();
const { platform, client } = await createCorrespondents(api.url);

async function clearAfter(days) {
  api.clock.advance(days * DAY_MS);
  await mediaJobs(api).clearAbandonedUploads();
}

async function isOnDisk(file) {
  await api.runJobs();
  return existsSync(api.mediaStore.pathOf(file.key));
}

test('clears an upload that stopped more than a week ago', async () => {
  const file = pdfFile();
  await sendChunk(platform, file, 0, 500);
  await clearAfter(8);
  assert.equal(await isOnDisk(file), false);
});

test('keeps an upload that stopped six days ago', async () => {
  const file = pdfFile();
  await sendChunk(platform, file, 0, 500);
  await clearAfter(6);
  assert.equal(await isOnDisk(file), true);
});

test('keeps the files of a message for good', async () => {
  const file = pdfFile();
  await sendMessage(platform, client, '', [file]);
  await clearAfter(400);
  assert.equal(await isOnDisk(file), true);
});

test('keeps a cleared upload that is sent again before its file is removed', async () => {
  const file = pdfFile();
  await uploadFile(platform, file);
  await clearAfter(8);
  await uploadFile(platform, file);
  assert.equal(await isOnDisk(file), true);
});

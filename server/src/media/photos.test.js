import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { sendChunk, uploadFile } from '../../../dev/testing/media.js';
import {
  createCorrespondents,
  sendMessage,
} from '../../../dev/testing/messages.js';

const api = await apiForTests();
const { practitioner, client } = await createCorrespondents(api.url);

async function taggedPhoto({
  format = 'jpeg',
  width = 40,
  height = 30,
  orientation = 1,
} = {}) {
  const bytes = await sharp({
    create: { width, height, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' },
    })
    .toFormat(format)
    .toBuffer();
  return { key: randomUUID(), mime: `image/${format}`, bytes };
}

async function sendAndInspect(file, suffix = '') {
  await sendMessage(practitioner, client, '', [file]);
  const { body } = await practitioner.get(`/media/${file.key}${suffix}`);
  return sharp(body).metadata();
}

for (const format of ['jpeg', 'png']) {
  test(`strips the place from a ${format}, and keeps its format`, async () => {
    const file = await taggedPhoto({ format });
    assert.ok((await sharp(file.bytes).metadata()).exif);
    const served = await sendAndInspect(file);
    assert.deepEqual([served.format, served.exif], [format, undefined]);
  });
}

test('keeps a photo upright once its orientation tag is gone', async () => {
  const { width, height } = await sendAndInspect(
    await taggedPhoto({ orientation: 6 }),
  );
  assert.deepEqual([width, height], [30, 40]);
});

test('serves a small copy for the thread', async () => {
  const file = await taggedPhoto({ width: 2000, height: 1000 });
  const { width, height } = await sendAndInspect(file, '/thumbnail');
  assert.deepEqual([width, height], [720, 360]);
});

test('keeps no copy of the photo as it arrived', async () => {
  const key = await uploadFile(practitioner, await taggedPhoto());
  await api.runJobs();
  assert.equal(existsSync(api.mediaStore.pathOf(key, 'original')), false);
});

test('refuses a photo that is cut short', async () => {
  const file = await taggedPhoto();
  const { body } = await sendChunk(practitioner, {
    ...file,
    bytes: file.bytes.subarray(0, 100),
  });
  assert.equal(body.code, 'unreadable_photo');
});

test('refuses a small file that unpacks to more than 50 megapixels', async () => {
  const file = await taggedPhoto({ format: 'png', width: 8000, height: 6300 });
  await assert.rejects(
    uploadFile(practitioner, file),
    /larger than 50 megapixels/,
  );
});

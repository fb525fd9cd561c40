import { waitFor } from '@testing-library/react-native';
import { heicFile, pdfFile } from '../../dev/testing/media';
import { create, openApp } from '../support';
import { createPractice } from './support';

const CHUNK_BYTES = 256 * 1024;

async function enqueue({ device, services }, { key, mime, bytes }) {
  const path = `${device.files.temporary}/picked`;
  await device.files.writeBytes(path, bytes);
  await services.uploads.add({ key, path, mime });
}

/** Attaches the upload to a message, which is the one way to read it back. */
async function bytesOnServer({ practitioner, client }, key) {
  await create(practitioner, `/clients/${client.id}/messages`, {
    attachments: [{ key }],
  });
  return (await practitioner.get(`/media/${key}`)).body;
}

function waitUntilStalled(app, key) {
  const { state } = app.services.uploads;
  return waitFor(() => expect(state.get().byKey[key].status).toBe('waiting'));
}

async function openWithStalledUpload(practice, file, offset = 0) {
  const app = await openApp(practice.practitioner);
  app.faults.script({
    method: 'POST',
    path: `offset=${offset}`,
    answer: 500,
    times: 99,
  });
  await enqueue(app, file);
  await waitUntilStalled(app, file.key);
  return app;
}

const isOnPhone = (app, file) =>
  [...app.disk.keys()].some(name => name.includes(file.key));

test.each([0, 1, 2])(
  'finishes with identical bytes when the reply to chunk %i is lost',
  async chunk => {
    const practice = await createPractice();
    const app = await openApp(practice.practitioner);
    const file = pdfFile(2.5 * CHUNK_BYTES);
    app.faults.script({
      method: 'POST',
      path: `offset=${chunk * CHUNK_BYTES}`,
      answer: 'lostReply',
    });

    await enqueue(app, file);
    await app.services.uploads.finished([file.key]);

    expect(file.bytes.equals(await bytesOnServer(practice, file.key))).toBe(
      true,
    );
  },
);

test.each([0, 1, 2])(
  'finishes with identical bytes when the app is killed at chunk %i',
  async chunk => {
    const practice = await createPractice();
    const file = pdfFile(2.5 * CHUNK_BYTES);
    const app = await openWithStalledUpload(
      practice,
      file,
      chunk * CHUNK_BYTES,
    );

    await app.restart();
    await app.goTo('Home');
    await app.services.uploads.finished([file.key]);

    expect(file.bytes.equals(await bytesOnServer(practice, file.key))).toBe(
      true,
    );
  },
);

test('reports how much the server has', async () => {
  const file = pdfFile(4 * CHUNK_BYTES);

  const app = await openWithStalledUpload(
    await createPractice(),
    file,
    3 * CHUNK_BYTES,
  );

  expect(app.services.uploads.progressOf([file.key])).toBe(0.75);
});

test('sends what was queued offline once the phone is connected', async () => {
  const app = await openApp((await createPractice()).practitioner);
  const file = pdfFile();
  await app.goOffline();
  await enqueue(app, file);
  await waitUntilStalled(app, file.key);

  await app.goOnline();

  await expect(
    app.services.uploads.finished([file.key]),
  ).resolves.toBeUndefined();
});

test('gives a refusal’s reason, and does not send that file again', async () => {
  const app = await openApp((await createPractice()).practitioner);
  const file = heicFile();
  await enqueue(app, file);
  await expect(app.services.uploads.finished([file.key])).rejects.toThrow(
    /Only JPEG/,
  );

  await app.restart();
  await app.goTo('Home');

  await expect(app.services.uploads.finished([file.key])).rejects.toThrow(
    /Only JPEG/,
  );
  expect(
    app.faults.requests.filter(({ path }) => path.startsWith('/media')),
  ).toEqual([]);
});

test('gives up on a file that lost its end in a power cut', async () => {
  const file = pdfFile();
  const app = await openWithStalledUpload(await createPractice(), file);
  const path = app.services.uploads.pathOf(file.key);

  await app.restart({
    prepare: ({ files }) => files.writeBytes(path, file.bytes.subarray(0, 100)),
  });
  await app.goTo('Home');

  await expect(app.services.uploads.finished([file.key])).rejects.toThrow(
    'The file could not be read on this phone.',
  );
});

test('keeps a queued file through a forced sign-out, for that user alone', async () => {
  const practice = await createPractice();
  const file = pdfFile();
  const app = await openWithStalledUpload(practice, file);
  const { session, uploads } = app.services;
  const { email, password, userId } = await practice.addMember('admin');

  await session.signOut({ voluntary: false });
  await session.signIn({ email, password });

  await waitFor(() =>
    expect(uploads.state.get()).toEqual({ userId, byKey: {} }),
  );
  expect(isOnPhone(app, file)).toBe(true);
});

test('wipes a queued file at a voluntary sign-out', async () => {
  const file = pdfFile();
  const app = await openWithStalledUpload(await createPractice(), file);

  await app.services.session.signOut({ voluntary: true });

  expect(isOnPhone(app, file)).toBe(false);
});

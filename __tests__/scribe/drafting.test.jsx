import { screen, waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { press } from '../support';
import runSql from '../support/runSql';
import {
  audioOn,
  discard,
  findDraft,
  keptRecording,
  notesOf,
  startRecording,
  waitForRequest,
} from './support';

async function recordOnlyNoise() {
  const scene = await startRecording({
    prepare({ audio }) {
      audio.microphone.hears = 'noise';
    },
  });
  const jobId = keptRecording(scene.app).key;
  await press('Stop and draft');
  await screen.findByText('No draft was made');
  return { ...scene, jobId, jobPath: `/scribe-jobs/${jobId}` };
}

const retriesOf = jobId =>
  runSql(
    `select from audit_log where action = 'scribeJob.retry' and ref_id = $1`,
    [jobId],
  );

async function haveJobRefused() {
  const scene = await startRecording();
  scene.app.faults.script({
    method: 'POST',
    path: '/scribe-jobs',
    answer: 403,
  });
  await press('Stop and draft');
  await screen.findByText('The recording was not sent');
  return scene;
}

async function expectNoAudioOnServer({ app, author }, recording) {
  const { clientId, kind, consentAt, parts } = recording;
  await waitFor(() => expect(keptRecording(app)).toBeUndefined());
  const { body } = await author.post('/scribe-jobs', {
    id: uuid(),
    clientId,
    kind,
    consentAt,
    audioKeys: [parts[0].key],
    durationSec: 1,
  });
  expect(body.code).toBe('media_missing');
}

const waitUntilGone = (author, path) =>
  waitFor(async () => expect((await author.get(path)).status).toBe(404));

test('a failed draft shows its reason', async () => {
  await recordOnlyNoise();
  expect(screen.getByText('No speech was heard.')).toBeOnTheScreen();
});

test('Retry has the server draft again', async () => {
  const { jobId } = await recordOnlyNoise();
  await press('Retry');
  await waitFor(async () => expect(await retriesOf(jobId)).toHaveLength(1));
});

test('the visit leads back to a failed draft', async () => {
  const { app } = await recordOnlyNoise();
  await app.goBack();
  await press('See why drafting failed');
  expect(await screen.findByText('No speech was heard.')).toBeOnTheScreen();
});

test('polling finds the draft when the socket is down', async () => {
  const { app } = await startRecording();
  const { key } = keptRecording(app);
  // Starting the socket again and stopping it leaves the app without one.
  app.services.socket.start()();
  app.faults.script({
    method: 'GET',
    path: `/scribe-jobs/${key}`,
    answer: 500,
  });

  await press('Stop and draft');

  expect(await findDraft()).toBeOnTheScreen();
  expect(app.services.socket.state.get().connected).toBe(false);
});

test('a refused recording keeps its audio for Retry', async () => {
  await haveJobRefused();
  await press('Retry');
  expect(await findDraft()).toBeOnTheScreen();
});

test('Discard while recording turns the microphone off and deletes the audio', async () => {
  const { app } = await startRecording();
  await discard();
  expect(app.device.audio.isRecording()).toBe(false);
  expect(audioOn(app)).toEqual([]);
});

test('Discard deletes audio that was uploaded but never drafted', async () => {
  const scene = await haveJobRefused();
  const recording = keptRecording(scene.app);

  await discard();

  await expectNoAudioOnServer(scene, recording);
});

test('Discard deletes a chunk that was still on its way', async () => {
  const scene = await startRecording();
  const { app } = scene;
  app.faults.script({ method: 'POST', path: '/media', answer: 'hold' });
  await press('Stop and draft');
  await waitForRequest(app, 'POST', '/media');
  const recording = keptRecording(app);

  await discard();
  app.faults.release();
  await app.services.uploads.chunkSettled();

  await expectNoAudioOnServer(scene, recording);
});

test('Discard deletes a job that was still on its way', async () => {
  const { app, author } = await startRecording();
  const jobPath = `/scribe-jobs/${keptRecording(app).key}`;
  app.faults.script({ method: 'POST', path: '/scribe-jobs', answer: 'hold' });
  await press('Stop and draft');
  await waitForRequest(app, 'POST', '/scribe-jobs');

  await discard();
  app.faults.release();

  await waitForRequest(app, 'DELETE', jobPath);
  await waitUntilGone(author, jobPath);
});

test('Discard while offline reaches the server after a restart', async () => {
  const scene = await recordOnlyNoise();
  await scene.app.goOffline();
  await discard();

  await scene.app.restart();

  await waitUntilGone(scene.author, scene.jobPath);
  expect(await notesOf(scene)).toEqual([]);
});

test('Discard while offline reaches the server after signing out and in', async () => {
  const { app, author, jobPath } = await recordOnlyNoise();
  const { session } = app.services;
  await app.goOffline();
  await discard();
  await session.signOut({ voluntary: true });
  await app.goOnline();

  await session.signIn({ email: author.email, password: author.password });

  await waitUntilGone(author, jobPath);
});

test('a recording discarded offline is never sent', async () => {
  const scene = await startRecording();
  await scene.app.goOffline();
  await press('Stop and draft');
  await screen.findByText('Drafting…');

  await discard();
  expect(audioOn(scene.app)).toEqual([]);
  await scene.app.goOnline();

  await waitFor(() => expect(keptRecording(scene.app)).toBeUndefined());
  expect(await notesOf(scene)).toEqual([]);
});

import { expect } from '@playwright/test';
import { startApi } from '../../dev/server/startApi.js';
import {
  expectFramesAndSound,
  heading,
  joinAsClient,
  joinAsHost,
  received,
  startCall,
  test,
} from '../../dev/testing/callTest.js';

const countConnections = page => page.evaluate(() => window.connections.length);

test('carries frames and sound both ways after Admit', async ({
  page,
  session,
}) => {
  const host = await startCall(page, session);
  await expectFramesAndSound(page, host.page);
});

test('plays the practitioner aloud on the client’s page', async ({
  page,
  session,
}) => {
  await startCall(page, session);
  const player = page.getByLabel('Your practitioner');
  await expect(player).toHaveJSProperty('muted', false);
  await expect
    .poll(() => player.evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('exchanges no signal and opens no connection before Admit', async ({
  page,
  context,
  session,
}) => {
  const frames = [];
  page.on('websocket', socket => {
    socket.on('framesent', ({ payload }) => frames.push(payload));
    socket.on('framereceived', ({ payload }) => frames.push(payload));
  });
  const host = await joinAsHost(context, session);

  await joinAsClient(page, session.room.shareUrl);
  await expect(heading(page, 'You’re in the waiting room')).toBeVisible();
  await expect.poll(host.state).toHaveProperty('waiting.length', 1);

  expect(frames.join()).toContain('"roster"');
  expect(frames.join()).not.toContain('"signal"');
  expect([
    await countConnections(page),
    await countConnections(host.page),
  ]).toEqual([0, 0]);
});

test('connects a host and a client who reach different APIs', async ({
  page,
  context,
  api,
  session,
}) => {
  const { DATABASE_URL, MEDIA_DIR } = api.settings;
  const second = await startApi({
    settings: { DATABASE_URL, MEDIA_DIR },
    adapters: { clock: api.clock },
  });
  try {
    const host = await joinAsHost(context, session);
    await joinAsClient(
      page,
      session.room.shareUrl.replace(api.url, second.url),
    );
    await host.admit();
    await expectFramesAndSound(page, host.page);
  } finally {
    await second.close();
  }
});

test('reconnects a client who reloads, with no second Admit', async ({
  page,
  session,
}) => {
  const host = await startCall(page, session);
  await joinAsClient(page, session.room.shareUrl);
  await expectFramesAndSound(page, host.page);
});

test('reconnects a host who drops and comes back', async ({
  page,
  context,
  session,
}) => {
  const host = await startCall(page, session);
  await host.page.close();
  await expect(heading(page, 'Waiting for your practitioner')).toBeVisible();

  const back = await joinAsHost(context, session);

  await expectFramesAndSound(page, back.page);
});

test('reconnects both sides by itself when the API drops their sockets', async ({
  page,
  api,
  session,
}) => {
  const host = await startCall(page, session);
  api.app.io.of('/calls').disconnectSockets(true);
  await expect.poll(() => countConnections(page)).toBeGreaterThan(1);
  await expectFramesAndSound(page, host.page);
});

test('shows the client to a host who has no camera', async ({
  page,
  context,
  session,
}) => {
  const host = await joinAsHost(context, session, { withCamera: false });
  await joinAsClient(page, session.room.shareUrl);
  await host.admit();

  await expectFramesAndSound(host.page);
  await expect
    .poll(() => received(page))
    .toEqual({ frames: false, sound: true });
});

test('tells the host that the client has muted', async ({ page, session }) => {
  const host = await startCall(page, session);
  await page.getByRole('switch', { name: 'Microphone' }).click();
  await expect.poll(host.state).toHaveProperty('remoteMicrophoneOn', false);
});

test('tells the client that the host’s camera is off', async ({
  page,
  session,
}) => {
  const host = await startCall(page, session);
  await host.page.evaluate(() => window.media.setCamera(false));
  await expect(
    page.getByText('Your practitioner’s camera is off.'),
  ).toBeVisible();
});

test('turns off the client’s camera and microphone at End', async ({
  page,
  session,
}) => {
  await startCall(page, session);
  const stream = await page
    .getByLabel('Your own picture')
    .evaluateHandle(video => video.srcObject);

  await session.member.post(`/video-rooms/${session.room.id}/end`);

  await expect(heading(page, 'Your visit has ended')).toBeVisible();
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
});

test('refuses the link after End', async ({ page, session }) => {
  await startCall(page, session);
  await session.member.post(`/video-rooms/${session.room.id}/end`);

  const reply = await page.reload();

  expect(reply.status()).toBe(404);
  await expect(heading(page, 'This link is no longer active')).toBeVisible();
});

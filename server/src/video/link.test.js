import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createCaller } from '../../../dev/testing/caller.js';
import { fetchGuestToken, sitWithToken } from '../../../dev/testing/seats.js';
import { createQuickSession } from '../../../dev/testing/video.js';

const api = await apiForTests();

const MINUTE_MS = 60_000;
const textOf = async url => (await fetch(url)).text();

test('puts 256 random bits in a link', async () => {
  const { room } = await createQuickSession(api.url);
  assert.match(room.shareUrl, /\/join\/[\w-]{43}$/);
});

test('serves every client the very same page', async () => {
  const first = await createQuickSession(api.url);
  const second = await createQuickSession(api.url, {
    client: { firstName: 'Ana' },
  });
  const page = await textOf(first.room.shareUrl);
  assert.match(page, /Your video visit/);
  assert.equal(await textOf(second.room.shareUrl), page);
});

test('lets the page load nothing from elsewhere and nothing inline', async () => {
  const { room } = await createQuickSession(api.url);
  const policy = (await fetch(room.shareUrl)).headers.get(
    'Content-Security-Policy',
  );
  assert.match(policy, /^default-src 'none'(; [a-z-]+ '(self|none)')+$/);
});

test('answers an ended link as it does an unknown one', async () => {
  const { member, room } = await createQuickSession(api.url);
  await member.post(`/video-rooms/${room.id}/end`);
  const reply = await fetch(room.shareUrl);
  assert.equal(reply.status, 404);
  assert.equal(await reply.text(), await textOf(`${api.url}/join/unknown`));
});

test('expires a quick session’s link after six hours', async () => {
  const { room } = await createQuickSession(api.url);
  api.clock.advance(359 * MINUTE_MS);
  assert.equal((await fetch(room.shareUrl)).status, 200);
  api.clock.advance(MINUTE_MS);
  assert.equal((await fetch(room.shareUrl)).status, 404);
});

test('gives neither side a token after End', async () => {
  const { member, room } = await createQuickSession(api.url);
  await member.post(`/video-rooms/${room.id}/end`);
  assert.equal(await fetchGuestToken(room.shareUrl), undefined);
  assert.equal(
    (await member.post(`/video-rooms/${room.id}/token`)).body.code,
    'room_ended',
  );
});

test('turns away a token that was fetched before End', async () => {
  const { member, room } = await createQuickSession(api.url);
  const token = await fetchGuestToken(room.shareUrl);
  await member.post(`/video-rooms/${room.id}/end`);
  assert.equal((await sitWithToken(api.url, token)).dismissal, 'ended');
});

test('refuses a room token after two minutes', async () => {
  const { room } = await createQuickSession(api.url);
  const token = await fetchGuestToken(room.shareUrl);
  api.clock.advance(2 * MINUTE_MS + 1000);
  await assert.rejects(sitWithToken(api.url, token), /unauthorized/);
});

test('does not take an access token as a room token', async () => {
  const { member } = await createQuickSession(api.url);
  await assert.rejects(
    sitWithToken(api.url, member.tokens.accessToken),
    /unauthorized/,
  );
});

test('does not take a room token as an access token', async () => {
  const { member, room } = await createQuickSession(api.url);
  const { body } = await member.post(`/video-rooms/${room.id}/token`);
  const holder = createCaller(api.url, {
    Authorization: `Bearer ${body.token}`,
  });
  assert.equal((await holder.get('/me')).status, 401);
});

test('answers 404 for a page file that does not exist', async () => {
  assert.equal((await fetch(`${api.url}/call/missing.js`)).status, 404);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createPractice } from '../../../dev/testing/practice.js';

const LIMIT = 20;

const api = await apiForTests({ settings: { REQUESTS_PER_MINUTE: LIMIT } });
const practice = await createPractice(api.url);

/** Makes one call more than the limit, and gives the last reply. */
async function callTooOften(call) {
  await Promise.all(Array.from({ length: LIMIT }, call));
  return call();
}

test('refuses a member past the limit, and says when to come back', async () => {
  const member = await practice.addMember('owner');
  const { status, headers } = await callTooOften(() => member.get('/services'));
  assert.deepEqual([status, headers.has('Retry-After')], [429, true]);
});

test('counts a member’s calls across routes', async () => {
  const member = await practice.addMember('owner');
  await callTooOften(() => member.get('/services'));
  assert.equal((await member.get('/clients')).status, 429);
});

test('still serves a colleague at the same address', async () => {
  const member = await practice.addMember('owner');
  const colleague = await practice.addMember('admin');
  await callTooOften(() => member.get('/services'));
  assert.equal((await colleague.get('/services')).status, 200);
});

test('limits a signed-out caller by address', async () => {
  const { statusCode } = await callTooOften(() =>
    api.app.inject({ url: '/join/unknown', remoteAddress: '192.0.2.1' }),
  );
  assert.equal(statusCode, 429);
});

test('does not limit the platform, which speaks for every client', async () => {
  const { status } = await callTooOften(() =>
    practice.platform.get('/note-templates'),
  );
  assert.equal(status, 200);
});

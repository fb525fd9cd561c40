import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createPractice } from '../../../dev/testing/practice.js';

const api = await apiForTests();

test('refuses a time zone that does not exist', async () => {
  await assert.rejects(
    createPractice(api.url, { timezone: 'Canada/Toronto' }),
    /Use a time zone like/,
  );
});

test('gives a person in two practices one account', async () => {
  const first = await (await createPractice(api.url)).addMember('owner');
  const second = await (
    await createPractice(api.url)
  ).addMember('practitioner', { email: first.email });
  assert.equal(second.userId, first.userId);
});

test('does not change the password of an account that exists', async () => {
  const { email } = await (await createPractice(api.url)).addMember('owner');
  const other = await createPractice(api.url);
  await assert.rejects(
    other.addMember('owner', { email, password: 'wrong-password' }),
    /401/,
  );
});

test('refuses to add a member twice', async () => {
  const practice = await createPractice(api.url);
  const { email } = await practice.addMember('owner');
  await assert.rejects(
    practice.addMember('admin', { email }),
    /already_a_member/,
  );
});

test('switches a member’s scribe on', async () => {
  const practice = await createPractice(api.url);
  const member = await practice.addMember('practitioner');
  await practice.platform.patch(`/members/${member.id}`, {
    scribeEnabled: true,
  });
  const { body } = await member.get('/me');
  assert.equal(body.memberships[0].member.scribeEnabled, true);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@chicory/domain/dates';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf, createCaller } from '../../../dev/testing/caller.js';
import { createPractice } from '../../../dev/testing/practice.js';

const api = await apiForTests();
const visitor = createCaller(api.url);

const newMember = async () =>
  (await createPractice(api.url)).addMember('practitioner');
const logIn = ({ email, password }) =>
  visitor.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) =>
  visitor.post('/auth/refresh', { refreshToken });

function guess({ email }, times) {
  return Promise.all(
    Array.from({ length: times }, () =>
      logIn({ email, password: 'wrong-guess' }),
    ),
  );
}

test('signs in with an email typed in any case, with spaces around it', async () => {
  const member = await newMember();
  const { status } = await logIn({
    ...member,
    email: ` ${member.email.toUpperCase()} `,
  });
  assert.equal(status, 200);
});

test('answers a wrong password and an unknown email alike', async () => {
  const [known] = await guess(await newMember(), 1);
  const [unknown] = await guess({ email: 'nobody@example.com' }, 1);
  assert.equal(known.status, 401);
  assert.deepEqual(unknown.body, known.body);
});

test('stores a password only as an argon2id hash', async () => {
  const member = await newMember();
  const [user] = await api.query(
    'select password_hash from users where id = $1',
    [member.userId],
  );
  assert.match(user.password_hash, /^\$argon2id\$/);
});

test('checks only ten of many simultaneous guesses', async () => {
  const replies = await guess(await newMember(), 14);
  assert.equal(replies.filter(reply => reply.status === 429).length, 4);
});

test('refuses even the right password after ten wrong ones', async () => {
  const member = await newMember();
  await guess(member, 10);
  assert.equal((await logIn(member)).status, 429);
});

test('allows new attempts after fifteen minutes', async () => {
  const member = await newMember();
  await guess(member, 11);
  api.clock.advance(15 * MINUTE_MS);
  assert.equal((await logIn(member)).status, 200);
});

test('accepts a refresh token again while its successor is unused', async () => {
  const { tokens } = await newMember();
  await refresh(tokens);
  const retried = await bodyOf(refresh(tokens));
  assert.equal((await refresh(retried)).status, 200);
});

test('ends the sign-in when a token returns after its successor was used', async () => {
  const { tokens } = await newMember();
  const newest = await bodyOf(refresh(await bodyOf(refresh(tokens))));
  await refresh(tokens);
  assert.equal((await refresh(newest)).status, 401);
});

test('refuses a refresh token left unused for thirty days', async () => {
  const { tokens } = await newMember();
  api.clock.advance(30 * DAY_MS);
  assert.equal((await refresh(tokens)).status, 401);
});

test('refuses an access token as soon as its owner signs out', async () => {
  const member = await newMember();
  await visitor.post('/auth/logout', member.tokens);
  assert.equal((await member.get('/clients')).status, 401);
});

test('refuses a member on the first call after deactivation', async () => {
  const member = await newMember();
  await api.query('update members set active = false where id = $1', [
    member.id,
  ]);
  assert.equal((await member.get('/clients')).status, 403);
});

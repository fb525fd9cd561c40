import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@chicory/domain/dates';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf, createCaller } from '../../../dev/testing/caller.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { digestOf, newSecret } from '../auth/tokens.js';

const api = await apiForTests();
const apiWithoutProvider = await apiForTests({
  adapters: { identityProvider: null },
});
const phone = createCaller(api.url);

const newMember = async () =>
  (await createPractice(api.url)).addMember('practitioner');
const finish = attempt => phone.post('/auth/sso/finish', attempt);

async function visitProvider({ email, isVerified = true }) {
  const verifier = newSecret();
  const { url } = await bodyOf(
    phone.post('/auth/sso/start', { challenge: digestOf(verifier) }),
  );
  const { returnUrl } = await bodyOf(
    phone.post('/dev/sign-on', { url, person: { email, isVerified } }),
  );
  return { verifier, ...Object.fromEntries(new URL(returnUrl).searchParams) };
}

test('signs in the account whose email the provider has verified', async () => {
  const member = await newMember();
  const { accessToken } = await bodyOf(
    finish(await visitProvider({ email: member.email.toUpperCase() })),
  );
  const { body } = await createCaller(api.url, {
    Authorization: `Bearer ${accessToken}`,
  }).get('/me');
  assert.equal(body.user.id, member.userId);
});

test('refuses an email that the provider has not verified', async () => {
  const { email } = await newMember();
  assert.equal(
    (await visitProvider({ email, isVerified: false })).error,
    'unverified',
  );
});

test('makes no account for a stranger', async () => {
  assert.equal(
    (await visitProvider({ email: 'stranger@example.com' })).error,
    'noAccount',
  );
});

test('refuses a code from a phone that did not start the sign-on', async () => {
  const { code } = await visitProvider(await newMember());
  assert.equal((await finish({ code, verifier: newSecret() })).status, 401);
});

test('accepts a code only once', async () => {
  const attempt = await visitProvider(await newMember());
  await bodyOf(finish(attempt));
  assert.equal((await finish(attempt)).status, 401);
});

test('refuses a code after ten minutes', async () => {
  const attempt = await visitProvider(await newMember());
  api.clock.advance(10 * MINUTE_MS);
  assert.equal((await finish(attempt)).status, 401);
});

test('sends a callback that it did not ask for back with an error', async () => {
  const reply = await api.app.inject(
    '/auth/sso/callback?state=unknown&code=any',
  );
  assert.equal(reply.headers.location, 'chicory://sign-in?error=failed');
});

test('says so when no provider is set up', async () => {
  const { body } = await createCaller(apiWithoutProvider.url).post(
    '/auth/sso/start',
    { challenge: newSecret() },
  );
  assert.equal(body.code, 'not_set_up');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@chicory/domain/dates';
import { PASSWORD } from '../../../../dev/secrets.js';
import { apiForTests } from '../../../../dev/testing/apiForTests.js';
import { createCaller } from '../../../../dev/testing/caller.js';
import { createPractice } from '../../../../dev/testing/practice.js';
import {
  changeMember,
  invite,
  latestInviteLink,
} from '../../../../dev/testing/team.js';

const api = await apiForTests();

const newOwner = async details =>
  (await createPractice(api.url, details)).addMember('owner');

function accept(
  link,
  { name = 'Noor Haddad', password = PASSWORD, passwordAgain = password } = {},
) {
  return fetch(link, {
    method: 'POST',
    body: new URLSearchParams({ name, password, passwordAgain }),
  });
}

const signIn = email =>
  createCaller(api.url).post('/auth/login', { email, password: PASSWORD });

test('lets a new person sign in with the password they chose', async () => {
  const { link, email } = await invite(api, await newOwner());
  await accept(link);
  assert.equal((await signIn(email)).status, 200);
});

test('puts them on the team in the role they were invited to', async () => {
  const owner = await newOwner();
  const { link } = await invite(api, owner, { role: 'frontdesk' });
  await accept(link);
  const { items } = (await owner.get('/members')).body;
  assert.equal(
    items.find(({ name }) => name === 'Noor Haddad').role,
    'frontdesk',
  );
});

test('lets someone who has an account join with no password', async () => {
  const { email } = await newOwner();
  const owner = await newOwner();
  const { link } = await invite(api, owner, { email });
  await fetch(link, { method: 'POST', body: new URLSearchParams() });
  assert.equal((await owner.get('/members')).body.items.length, 2);
});

test('never changes the password of an account that exists', async () => {
  const { email } = await newOwner();
  const { link } = await invite(api, await newOwner(), { email });
  await accept(link, { password: `other ${PASSWORD}` });
  assert.equal((await signIn(email)).status, 200);
});

test('does not use up a link that is only opened', async () => {
  const { link } = await invite(api, await newOwner());
  await fetch(link);
  assert.equal((await accept(link)).status, 200);
});

test('accepts a link once, even when two tries arrive together', async () => {
  const { link } = await invite(api, await newOwner());
  const replies = await Promise.all([accept(link), accept(link)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);
});

test('closes a link after seven days', async () => {
  const { link } = await invite(api, await newOwner());
  api.clock.advance(7 * DAY_MS);
  assert.equal((await accept(link)).status, 404);
});

test('closes a link that was withdrawn', async () => {
  const owner = await newOwner();
  const { id, link } = await invite(api, owner);
  await owner.delete(`/invites/${id}`);
  assert.equal((await accept(link)).status, 404);
});

test('replaces the link when the invitation is sent again', async () => {
  const owner = await newOwner();
  const { id, email, link } = await invite(api, owner);
  await owner.post(`/invites/${id}/resend`);
  const newLink = await latestInviteLink(api, email);
  assert.deepEqual(
    [(await fetch(link)).status, (await fetch(newLink)).status],
    [404, 200],
  );
});

test('says when the two passwords differ', async () => {
  const { link } = await invite(api, await newOwner());
  const reply = await accept(link, { passwordAgain: `${PASSWORD}!` });
  assert.match(await reply.text(), /The two passwords are not the same/);
});

test('shows a practice’s name as text', async () => {
  const { link } = await invite(
    api,
    await newOwner({ name: '<b>Mind & Body</b>' }),
  );
  assert.match(
    await (await fetch(link)).text(),
    /<h1>Join &lt;b&gt;Mind &amp; Body/,
  );
});

for (const [what, changes] of [
  ['deactivated', { active: false }],
  ['no longer an admin', { role: 'practitioner' }],
]) {
  test(`closes a link once its sender is ${what}`, async () => {
    const practice = await createPractice(api.url);
    const owner = await practice.addMember('owner');
    const admin = await practice.addMember('admin');
    const { link } = await invite(api, admin, { role: 'frontdesk' });
    await changeMember(owner, admin, changes);
    assert.equal((await accept(link)).status, 404);
  });
}

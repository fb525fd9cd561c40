import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { invite } from '../../../dev/testing/team.js';

const api = await apiForTests();
const apiWithoutMail = await apiForTests({ adapters: { mailer: null } });

const newManager = async (role, { url } = api) =>
  (await createPractice(url)).addMember(role);

const sendInvite = (manager, details) =>
  manager.post('/members', {
    id: randomUUID(),
    email: 'new@example.com',
    role: 'practitioner',
    ...details,
  });

const statusesFor = async manager =>
  (await manager.get('/invites')).body.items.map(({ status }) => status);

test('mails the invitation to the address that was typed', async () => {
  await invite(api, await newManager('admin'), { email: ' Noor@Example.com ' });
  const subjects = api.mailbox
    .sentTo('noor@example.com')
    .map(({ subject }) => subject);
  assert.deepEqual(subjects, ['Join Birchwood Clinic on Chicory']);
});

test('mails an invitation that is sent twice once', async () => {
  const admin = await newManager('admin');
  const details = { id: randomUUID(), email: 'twice@example.com' };
  await invite(api, admin, details);
  await invite(api, admin, details);
  assert.equal(api.mailbox.sentTo(details.email).length, 1);
});

test('lists an invitation as sent once the mail has gone', async () => {
  const admin = await newManager('admin');
  await invite(api, admin);
  assert.deepEqual(await statusesFor(admin), ['sent']);
});

test('lists an invitation as failed when the mail is refused', async () => {
  const admin = await newManager('admin');
  await invite(api, admin, { email: 'nobody@bounce.example' });
  assert.deepEqual(await statusesFor(admin), ['failed']);
});

test('lets the owner invite an admin', async () => {
  assert.equal(
    (await sendInvite(await newManager('owner'), { role: 'admin' })).status,
    201,
  );
});

test('refuses an admin who invites an admin', async () => {
  assert.equal(
    (await sendInvite(await newManager('admin'), { role: 'admin' })).status,
    403,
  );
});

test('refuses to invite someone who is on the team', async () => {
  const admin = await newManager('admin');
  const { body } = await sendInvite(admin, { email: admin.email });
  assert.deepEqual(body.fields, {
    email: 'This person is already on the team',
  });
});

test('refuses a second invitation to one address', async () => {
  const admin = await newManager('admin');
  await sendInvite(admin);
  assert.match((await sendInvite(admin)).body.fields.email, /already invited/);
});

test('says so when email is not set up', async () => {
  const { body } = await sendInvite(await newManager('admin', apiWithoutMail));
  assert.equal(body.code, 'not_set_up');
});

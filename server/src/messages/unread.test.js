import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  createCorrespondents,
  listMessages,
  readUpTo,
  sendMessage,
} from '../../../dev/testing/messages.js';
import { countUnreadMessages } from './unread.js';

const api = await apiForTests();

function unreadOf({ id, role }) {
  return countUnreadMessages(api.database.db, {
    id,
    seesAllClients: role !== 'practitioner',
  });
}

async function readMarksOf(caller, client) {
  return (await listMessages(caller, client)).map(
    message => message.readAt !== null,
  );
}

test('counts the client’s messages and not the practice’s', async () => {
  const { practitioner, platform, client, addMember } =
    await createCorrespondents(api.url);
  await sendMessage(platform, client, 'One');
  await sendMessage(platform, client, 'Two');
  await sendMessage(
    await addMember('frontdesk'),
    client,
    'I will pass that on',
  );
  assert.equal(await unreadOf(practitioner), 2);
});

test('leaves a practitioner’s mark when the front desk reads', async () => {
  const { practitioner, platform, client, addMember } =
    await createCorrespondents(api.url);
  const frontDesk = await addMember('frontdesk');
  await readUpTo(frontDesk, await sendMessage(platform, client, 'Hello'));
  assert.deepEqual(
    [await unreadOf(frontDesk), await unreadOf(practitioner)],
    [0, 1],
  );
});

test('leaves unread a message that came after the last one seen', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  const seen = await sendMessage(platform, client, 'One');
  await sendMessage(platform, client, 'Two');
  await readUpTo(practitioner, seen);
  assert.equal(await unreadOf(practitioner), 1);
});

test('brings nothing back when an older read mark arrives late', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  const first = await sendMessage(platform, client, 'One');
  await readUpTo(practitioner, await sendMessage(platform, client, 'Two'));
  await sendMessage(platform, client, 'Three');
  await readUpTo(practitioner, first);
  assert.equal(await unreadOf(practitioner), 1);
});

test('counts nothing of a colleague’s client', async () => {
  const { platform, client, addMember } = await createCorrespondents(api.url);
  const colleague = await addMember('practitioner');
  await sendMessage(platform, client, 'Hello');
  assert.equal(await unreadOf(colleague), 0);
});

test('stops counting a client who was handed to a colleague', async () => {
  const { practitioner, platform, client, addMember } =
    await createCorrespondents(api.url);
  const admin = await addMember('admin');
  await sendMessage(platform, client, 'Hello');
  await admin.patch(`/clients/${client.id}`, {
    version: client.version,
    primaryPractitionerId: admin.id,
  });
  assert.equal(await unreadOf(practitioner), 0);
});

test('marks as read only what the client has seen', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  const seen = await sendMessage(practitioner, client, 'One');
  await sendMessage(practitioner, client, 'Two');
  await readUpTo(platform, seen);
  assert.deepEqual(await readMarksOf(practitioner, client), [false, true]);
});

test('does not take a member’s reading for the client’s', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  await sendMessage(practitioner, client, 'From the practice');
  await readUpTo(
    practitioner,
    await sendMessage(platform, client, 'From the client'),
  );
  assert.deepEqual(await readMarksOf(platform, client), [true, false]);
});

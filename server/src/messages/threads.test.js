import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@chicory/domain/dates';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import {
  createCorrespondents,
  readUpTo,
  sendMessage,
} from '../../../dev/testing/messages.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();

/** Ana, Ben and Cy each write to one practitioner, in that order. */
async function practiceWithThreads() {
  const practice = await createCorrespondents(api.url);
  const messages = [];
  for (const firstName of ['Ana', 'Ben', 'Cy']) {
    const client = await addClient(practice.practitioner, {
      firstName,
      lastName: 'Roy',
    });
    messages.push(
      await sendMessage(practice.platform, client, `From ${firstName}`),
    );
    api.clock.advance(MINUTE_MS);
  }
  return { ...practice, messages };
}

async function namesIn(member, query = '') {
  const { items } = await bodyOf(member.get(`/threads?${query}`));
  return items.map(thread => thread.clientName);
}

test('lists the thread with the latest message first', async () => {
  const { practitioner, messages } = await practiceWithThreads();
  await sendMessage(
    practitioner,
    { id: messages[0].threadClientId },
    'Hello Ana',
  );
  assert.deepEqual(await namesIn(practitioner), [
    'Ana Roy',
    'Cy Roy',
    'Ben Roy',
  ]);
});

test('gives a thread its last message and unread count', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  await sendMessage(platform, client, 'One');
  await sendMessage(platform, client, 'Two');
  const [thread] = (await bodyOf(practitioner.get('/threads'))).items;
  assert.deepEqual([thread.lastMessage.body, thread.unreadCount], ['Two', 2]);
});

test('lists only unread threads when asked', async () => {
  const { practitioner, messages } = await practiceWithThreads();
  await readUpTo(practitioner, messages[1]);
  assert.deepEqual(await namesIn(practitioner, 'unread=true'), [
    'Cy Roy',
    'Ana Roy',
  ]);
});

test('goes on from where a page of threads ended', async () => {
  const { practitioner } = await practiceWithThreads();
  const { nextCursor } = await bodyOf(practitioner.get('/threads?limit=2'));
  assert.deepEqual(await namesIn(practitioner, `cursor=${nextCursor}`), [
    'Ana Roy',
  ]);
});

test('shows a practitioner none of a colleague’s threads', async () => {
  const { addMember } = await practiceWithThreads();
  assert.deepEqual(await namesIn(await addMember('practitioner')), []);
});

test('shows the front desk every thread of its own practice', async () => {
  await practiceWithThreads();
  const { addMember } = await practiceWithThreads();
  assert.deepEqual(await namesIn(await addMember('frontdesk')), [
    'Cy Roy',
    'Ben Roy',
    'Ana Roy',
  ]);
});

test('does not open a colleague’s thread', async () => {
  const { addMember, client } = await createCorrespondents(api.url);
  const colleague = await addMember('practitioner');
  assert.equal(
    (await colleague.get(`/clients/${client.id}/messages`)).status,
    404,
  );
});

test('pages back through a thread while new messages arrive', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  const path = `/clients/${client.id}/messages?limit=2`;
  for (const body of ['One', 'Two', 'Three']) {
    await sendMessage(platform, client, body);
  }
  const { nextCursor } = await bodyOf(practitioner.get(path));
  await sendMessage(platform, client, 'Four');
  const { items } = await bodyOf(
    practitioner.get(`${path}&cursor=${nextCursor}`),
  );
  assert.deepEqual(
    items.map(message => message.body),
    ['One'],
  );
});

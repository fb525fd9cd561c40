import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  audioFile,
  pdfFile,
  sendChunk,
  uploadFile,
} from '../../../dev/testing/media.js';
import {
  createCorrespondents,
  listMessages,
  sendMessage,
} from '../../../dev/testing/messages.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();

function post(caller, client, message) {
  return caller.post(`/clients/${client.id}/messages`, {
    id: randomUUID(),
    ...message,
  });
}

test('shows the client a member’s message, with who wrote it', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  await sendMessage(practitioner, client, ' <b>Ice</b> it tonight 🧊\n');
  const [{ body, senderType, memberName }] = await listMessages(
    platform,
    client,
  );
  assert.deepEqual(
    [body, senderType, memberName],
    ['<b>Ice</b> it tonight 🧊', 'member', 'Priya Nair'],
  );
});

test('shows a member the client’s message and its attachment', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  const file = { ...pdfFile(900), name: 'Referral.pdf' };
  await sendMessage(platform, client, '', [file]);
  const [message] = await listMessages(practitioner, client);
  assert.equal(message.senderType, 'client');
  assert.deepEqual(message.attachments, [
    { key: file.key, mime: 'application/pdf', size: 900, name: 'Referral.pdf' },
  ]);
});

test('stores a message with a PDF once when it is sent twice', async () => {
  const { practitioner, client } = await createCorrespondents(api.url);
  const message = {
    id: randomUUID(),
    attachments: [{ key: await uploadFile(practitioner, pdfFile()) }],
  };
  await post(practitioner, client, message);
  const retry = await post(practitioner, client, message);
  assert.deepEqual(await listMessages(practitioner, client), [retry.body]);
});

test('gives messages sent at once a place each', async () => {
  const { practitioner, platform, client } = await createCorrespondents(
    api.url,
  );
  const senders = [practitioner, platform, practitioner, platform];
  await Promise.all(
    senders.map(sender => sendMessage(sender, client, 'Hello')),
  );
  const messages = await listMessages(practitioner, client);
  assert.deepEqual(
    messages.map(message => message.position),
    [4, 3, 2, 1],
  );
});

test('accepts 5,000 characters', async () => {
  const { practitioner, client } = await createCorrespondents(api.url);
  const { status } = await post(practitioner, client, {
    body: 'é'.repeat(5000),
  });
  assert.equal(status, 201);
});

test('refuses 5,001 characters', async () => {
  const { practitioner, client } = await createCorrespondents(api.url);
  const { body } = await post(practitioner, client, { body: 'a'.repeat(5001) });
  assert.match(body.fields.body, /at most 5,?000/);
});

test('refuses a message of only spaces', async () => {
  const { practitioner, client } = await createCorrespondents(api.url);
  const { body } = await post(practitioner, client, { body: ' \n ' });
  assert.equal(body.fields.body, 'Write a message or attach a file');
});

test('keeps five attachments in their order', async () => {
  const { practitioner, client } = await createCorrespondents(api.url);
  const sizes = [500, 100, 400, 200, 300];
  const message = await sendMessage(
    practitioner,
    client,
    '',
    sizes.map(size => pdfFile(size)),
  );
  assert.deepEqual(
    message.attachments.map(file => file.size),
    sizes,
  );
});

test('refuses six attachments', async () => {
  const { platform, client } = await createCorrespondents(api.url);
  const files = Array.from({ length: 6 }, () => pdfFile());
  await assert.rejects(
    sendMessage(platform, client, '', files),
    /at most 5 attachments/,
  );
});

const NOT_ATTACHABLE = {
  async 'an unfinished upload'({ practitioner }) {
    return (await sendChunk(practitioner, pdfFile(), 0, 500)).body.key;
  },
  'a recording': ({ practitioner }) => uploadFile(practitioner, audioFile()),
  'someone else’s upload': ({ platform }) => uploadFile(platform, pdfFile()),
  async 'a file from another client’s thread'({ practitioner }) {
    const message = await sendMessage(
      practitioner,
      await addClient(practitioner),
      '',
      [pdfFile()],
    );
    return message.attachments[0].key;
  },
};

for (const [name, makeKey] of Object.entries(NOT_ATTACHABLE)) {
  test(`refuses to attach ${name}`, async () => {
    const practice = await createCorrespondents(api.url);
    const attachments = [{ key: await makeKey(practice) }];
    const { body } = await post(practice.practitioner, practice.client, {
      attachments,
    });
    assert.equal(body.code, 'media_missing');
  });
}

test('does not let a practitioner write to a colleague’s client', async () => {
  const { addMember, client } = await createCorrespondents(api.url);
  const { status } = await post(await addMember('practitioner'), client, {
    body: 'Hello',
  });
  assert.equal(status, 404);
});

test('archives a client who has messages instead of deleting them', async () => {
  const { practitioner, client } = await createCorrespondents(api.url);
  await sendMessage(practitioner, client, 'Hello');
  const { body } = await practitioner.delete(`/clients/${client.id}`);
  assert.equal(body.archived, true);
});

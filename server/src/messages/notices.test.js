import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { pdfFile, uploadFile } from '../../../dev/testing/media.js';
import {
  createCorrespondents,
  readUpTo,
  sendMessage,
} from '../../../dev/testing/messages.js';

const api = await apiForTests();

const newPractice = () =>
  createCorrespondents(api.url, { email: `${randomUUID()}@example.com` });

async function emailsTo(person) {
  await api.runJobs();
  return api.mailbox.sentTo(person.email);
}

async function sendPdfTwice(sender, client) {
  const message = {
    id: randomUUID(),
    attachments: [{ key: await uploadFile(sender, pdfFile()) }],
  };
  await sender.post(`/clients/${client.id}/messages`, message);
  await sender.post(`/clients/${client.id}/messages`, message);
}

test('tells the client only that a message is waiting', async () => {
  const { practitioner, client } = await newPractice();
  await sendMessage(practitioner, client, 'Your scan shows a tear.');
  const [{ subject, text }] = await emailsTo(client);
  assert.equal(subject, 'You have a new secure message');
  assert.equal(
    text.trim(),
    'A secure message is waiting for you. Open your client app to read it.',
  );
});

test('emails the client once when a send is repeated', async () => {
  const { practitioner, client } = await newPractice();
  await sendPdfTwice(practitioner, client);
  assert.equal((await emailsTo(client)).length, 1);
});

test('sends no email about a message that the client has already read', async () => {
  const { practitioner, platform, client } = await newPractice();
  await readUpTo(platform, await sendMessage(practitioner, client, 'Hello'));
  assert.deepEqual(await emailsTo(client), []);
});

test('sends the client no email about their own message', async () => {
  const { platform, client } = await newPractice();
  await sendMessage(platform, client, 'Hello');
  assert.deepEqual(await emailsTo(client), []);
});

test('tells the practitioner once when the client’s send is repeated', async () => {
  const { practitioner, platform, client } = await newPractice();
  await sendPdfTwice(platform, client);
  assert.equal((await emailsTo(practitioner)).length, 1);
});

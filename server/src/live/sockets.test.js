import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { submitForm } from '../../../dev/testing/intake.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';
import { connectSocket } from '../../../dev/testing/sockets.js';

const api = await apiForTests();

const about = record => change => change.id === record.id;

test('tells of a change by its kind and id alone', async context => {
  const { owner } = await createClinic(api.url);
  const { hear } = await connectSocket(api.url, owner, context);
  const client = await addClient(owner);
  assert.deepEqual(await hear(about(client)), {
    event: 'change',
    kind: 'client',
    id: client.id,
  });
});

test('tells a practitioner nothing of another’s clients', async context => {
  const clinic = await createClinic(api.url);
  const [mine, theirs] = [
    await clinic.addMember('practitioner'),
    await clinic.addMember('practitioner'),
  ];
  const mySocket = await connectSocket(api.url, mine, context);
  const theirSocket = await connectSocket(api.url, theirs, context);

  const theirClient = await addClient(theirs);
  await clinic.addVisit(theirs, theirClient);
  await theirSocket.hear(about(await submitForm(clinic, theirClient)));
  const myClient = await addClient(mine);
  await mySocket.hear(about(myClient));

  assert.deepEqual(
    mySocket.heard.map(change => change.id),
    [myClient.id],
  );
});

test('refuses a socket without a valid token', async context => {
  const { owner } = await createClinic(api.url);
  const impostor = { ...owner, tokens: { accessToken: 'forged' } };
  await assert.rejects(
    connectSocket(api.url, impostor, context),
    /unauthorized/,
  );
});

test('refuses a socket for a practice that is not the member’s', async context => {
  const [{ owner }, other] = [
    await createClinic(api.url),
    await createClinic(api.url),
  ];
  await assert.rejects(
    connectSocket(api.url, { ...owner, practiceId: other.id }, context),
    /not_a_member/,
  );
});

test('closes the socket of a member who signs out', async context => {
  const { owner } = await createClinic(api.url);
  const { socket } = await connectSocket(api.url, owner, context);
  const [[reason]] = await Promise.all([
    once(socket, 'disconnect'),
    owner.post('/auth/logout', owner.tokens),
  ]);
  assert.equal(reason, 'io server disconnect');
});

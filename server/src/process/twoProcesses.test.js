import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createCaller } from '../../../dev/testing/caller.js';
import { createDeployment } from '../../../dev/testing/deployment.js';
import { eventually } from '../../../dev/testing/eventually.js';
import {
  createClientWithApp,
  subscribe,
} from '../../../dev/testing/notifications.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import { connectSocket } from '../../../dev/testing/sockets.js';
import {
  admit,
  createQuickSession,
  sitAsHost,
} from '../../../dev/testing/video.js';
import { newSecret } from '../auth/tokens.js';

const deployment = await createDeployment();
after(deployment.close);
const [first, second] = await Promise.all([
  deployment.start(),
  deployment.start(),
]);

test('tells a phone on one process of a change made on the other', async context => {
  const { practitioner, book } = await createClientWithApp(first.url);
  const { hear } = await connectSocket(second.url, practitioner, context);
  const visit = await book();
  assert.equal((await hear(({ kind }) => kind === 'appointment')).id, visit.id);
});

test('closes a socket on one process at a sign-out on the other', async context => {
  const { practitioner } = await createClientWithApp(first.url);
  const { socket } = await connectSocket(second.url, practitioner, context);
  const [[reason]] = await Promise.all([
    once(socket, 'disconnect'),
    practitioner.post('/auth/logout', practitioner.tokens),
  ]);
  assert.equal(reason, 'io server disconnect');
});

test('carries the offer and answer of a call whose ends are on different processes', async () => {
  const session = await createQuickSession(first.url);
  const host = await sitAsHost(session);
  const guest = await sitAsGuest(session.room, { apiUrl: second.url });
  await admit(host, guest);
  const [offer, answer] = ['offer', 'answer'].map(type => ({
    attempt: 1,
    description: { type, sdp: 'v=0' },
  }));

  host.socket.emit('signal', offer);
  assert.deepEqual(await guest.until(({ signals }) => signals[0]), offer);
  guest.socket.emit('signal', answer);
  assert.deepEqual(await host.until(({ signals }) => signals[0]), answer);
});

test('counts wrong passwords on both processes toward one limit', async () => {
  const guess = { email: 'guessed@example.com', password: newSecret() };
  const signIn = server => createCaller(server.url).post('/auth/login', guess);
  for (let pair = 0; pair < 5; pair += 1) {
    await Promise.all([signIn(first), signIn(second)]);
  }
  assert.equal((await signIn(first)).status, 429);
});

test('runs each job once', async () => {
  const { practitioner, book } = await createClientWithApp(first.url);
  const addresses = await subscribe(practitioner, 'booking_new');
  const visits = await Promise.all(
    Array.from({ length: 20 }, (_, hour) => book(hour)),
  );
  await eventually(deployment.hasFinishedJobs);

  const pushes = deployment.gateway.sentTo(addresses.push);
  assert.deepEqual(
    pushes.map(push => push.data.refId).sort(),
    visits.map(visit => visit.id).sort(),
  );
});

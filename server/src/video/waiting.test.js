import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { subscribe } from '../../../dev/testing/notifications.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import {
  createLiveSession,
  createQuickSession,
  sitAsHost,
} from '../../../dev/testing/video.js';
import { queueJob } from '../jobs/queue.js';

const api = await apiForTests();

async function waitingOnHome(member) {
  return (await bodyOf(member.get('/home'))).waitingClients;
}

async function sweep() {
  await api.database.transaction(tx => queueJob(tx, 'sweepVideoRooms', {}));
  await api.runJobs();
}

test('counts a waiting client on Home', async () => {
  const { member, room } = await createQuickSession(api.url);
  await sitAsGuest(room);
  assert.equal(await waitingOnHome(member), 1);
});

test('counts a client with the link open twice once', async () => {
  const { member, room } = await createQuickSession(api.url);
  await sitAsGuest(room);
  await sitAsGuest(room);
  assert.equal(await waitingOnHome(member), 1);
});

test('does not count a colleague’s waiting client', async () => {
  const { practice, room } = await createQuickSession(api.url);
  await sitAsGuest(room);
  assert.equal(
    await waitingOnHome(await practice.addMember('practitioner')),
    0,
  );
});

test('stops counting a client who closes the page', async () => {
  const session = await createQuickSession(api.url);
  const guest = await sitAsGuest(session.room);
  const host = await sitAsHost(session);
  guest.socket.close();
  await host.until(({ roster }) => roster.waiting.length === 0);
  assert.equal(await waitingOnHome(session.member), 0);
});

test('stops counting a client who is admitted', async () => {
  const { member } = await createLiveSession(api.url);
  assert.equal(await waitingOnHome(member), 0);
});

test('counts an admitted client again while the host is away', async () => {
  const { member, host, guest } = await createLiveSession(api.url);
  host.socket.close();
  await guest.until(({ roster }) => roster.peer === null);
  assert.equal(await waitingOnHome(member), 1);
});

test('stops counting a seat that no process has renewed for a minute', async () => {
  const { member, room } = await createQuickSession(api.url);
  await sitAsGuest(room);
  api.clock.advance(61_000);
  assert.equal(await waitingOnHome(member), 0);
});

test('goes on counting a client whose socket still answers', async () => {
  const { member, room } = await createQuickSession(api.url);
  const guest = await sitAsGuest(room);

  api.clock.advance(40_000);
  api.app.io.of('/calls').sockets.get(guest.socket.id).conn.emit('heartbeat');
  await new Promise(resolve => guest.socket.once('roster', resolve));
  api.clock.advance(40_000);

  assert.equal(await waitingOnHome(member), 1);
});

test('takes a lapsed seat off the host’s waiting list at the next sweep', async () => {
  const session = await createQuickSession(api.url);
  await sitAsGuest(session.room);
  api.clock.advance(40_000);
  const host = await sitAsHost(session);
  const { revision } = host.roster;
  api.clock.advance(21_000);

  await sweep();

  await host.until(({ roster }) => roster.revision > revision);
  assert.deepEqual(host.roster.waiting, []);
});

test('dismisses whoever is in an expired room at the next sweep', async () => {
  const guest = await sitAsGuest((await createQuickSession(api.url)).room);
  api.clock.advance(6 * 60 * 60_000);
  await sweep();
  assert.equal(await guest.until(seat => seat.dismissal), 'ended');
});

test('raises one generic notification for a client who comes and goes', async () => {
  const { member, room } = await createQuickSession(api.url);
  const { push } = await subscribe(member, 'video_waiting');

  (await sitAsGuest(room)).socket.close();
  await sitAsGuest(room);
  await api.runJobs();

  assert.deepEqual(
    api.gateway.sentTo(push).map(({ text }) => text),
    ['Someone is waiting for a video visit'],
  );
});

test('turns away a sixth person in one waiting room', async () => {
  const { room } = await createQuickSession(api.url);
  const guests = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(() => sitAsGuest(room)),
  );
  assert.deepEqual(guests.map(guest => guest.dismissal).filter(Boolean), [
    'full',
  ]);
});

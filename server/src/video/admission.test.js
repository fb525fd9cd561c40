import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import {
  admit,
  createLiveSession,
  createQuickSession,
  reloadRoom,
  sitAsHost,
} from '../../../dev/testing/video.js';

const api = await apiForTests();

const offer = sdp => ({ attempt: 1, description: { type: 'offer', sdp } });

async function pass(signal, from, to) {
  from.socket.emit('signal', signal);
  await to.until(({ signals }) => signals.length > 0);
}

test('tells a waiting guest nothing about the host', async () => {
  const session = await createQuickSession(api.url);
  await sitAsHost(session);
  const { revision, ...told } = (await sitAsGuest(session.room)).roster;
  assert.deepEqual(told, {
    admitted: false,
    elapsedMs: null,
    waiting: [],
    peer: null,
  });
});

test('shows the host a guest who came first', async () => {
  const session = await createQuickSession(api.url);
  const guest = await sitAsGuest(session.room);
  const host = await sitAsHost(session);
  assert.deepEqual(
    host.roster.waiting.map(({ id }) => id),
    [guest.id],
  );
});

test('passes the host no signal from a guest who is waiting', async () => {
  const { room, host, guest } = await createLiveSession(api.url);
  const waiting = await sitAsGuest(room);
  waiting.socket.emit('signal', offer('from the waiting room'));
  waiting.socket.close();
  await host.until(({ roster }) => roster.revision > waiting.roster.revision);

  await pass(offer('from the call'), guest, host);

  assert.deepEqual(host.signals, [offer('from the call')]);
});

test('passes the host’s signals to the admitted guest alone', async () => {
  const { member, room, host, guest } = await createLiveSession(api.url);
  const waiting = await sitAsGuest(room);

  await pass(offer('private'), host, guest);
  await member.post(`/video-rooms/${room.id}/end`);
  await waiting.until(seat => seat.dismissal);

  assert.deepEqual(waiting.signals, []);
});

test('does not let a guest admit themselves', async () => {
  const session = await createQuickSession(api.url);
  const guest = await sitAsGuest(session.room);
  guest.socket.emit('admit', guest.id);
  assert.equal((await sitAsHost(session)).roster.peer, null);
});

test('drops a message that is not a signal', async () => {
  const { host, guest } = await createLiveSession(api.url);
  guest.socket.emit('signal', { description: 'hello' });
  await pass(offer('valid'), guest, host);
  assert.deepEqual(host.signals, [offer('valid')]);
});

test('names no STUN or TURN server unless one is configured', async () => {
  const { guest } = await createLiveSession(api.url);
  assert.deepEqual(guest.roster.peer.iceServers, []);
});

test('sends the first guest back to wait when a second is admitted', async () => {
  const { room, host, guest } = await createLiveSession(api.url);
  await admit(host, await sitAsGuest(room));
  await guest.until(({ roster }) => !roster.admitted);
  assert.equal(guest.roster.peer, null);
});

test('lets an admitted guest who drops come straight back', async () => {
  const { room, host, guest } = await createLiveSession(api.url);
  guest.socket.close();
  const back = await sitAsGuest(room, { id: guest.id });
  assert.equal(back.roster.peer.id, host.socket.id);
});

test('takes back a host who lost signal for 40 seconds, with the room still live', async () => {
  const session = await createLiveSession(api.url);
  session.host.socket.close();
  await session.guest.until(({ roster }) => roster.peer === null);
  api.clock.advance(40_000);

  const back = await sitAsHost(session);

  assert.equal(back.roster.peer.id, session.guest.socket.id);
  assert.equal((await reloadRoom(session)).status, 'live');
});

test('moves the call when its host joins from a second phone', async () => {
  const session = await createLiveSession(api.url);
  await sitAsHost(session);
  assert.equal(await session.host.until(seat => seat.dismissal), 'replaced');
});

test('keeps an admin out of a call that a colleague is holding', async () => {
  const session = await createLiveSession(api.url);
  const admin = await session.practice.addMember('admin');
  assert.equal(
    (await sitAsHost({ ...session, member: admin })).dismissal,
    'hosted',
  );
});

test('has a colleague who takes over admit the client afresh', async () => {
  const session = await createLiveSession(api.url);
  session.host.socket.close();
  await session.guest.until(({ roster }) => roster.peer === null);

  const { roster } = await sitAsHost({
    ...session,
    member: await session.practice.addMember('admin'),
  });

  assert.deepEqual([roster.peer, roster.waiting.length], [null, 1]);
});

test('takes a deactivated host out of the call', async () => {
  const { practice, member, host, guest } = await createLiveSession(api.url);
  const owner = await practice.addMember('owner');
  await bodyOf(
    owner.patch(`/members/${member.id}`, {
      active: false,
      version: member.version,
    }),
  );
  await guest.until(({ roster }) => roster.peer === null);
  assert.ok(await host.until(({ socket }) => socket.disconnected));
});

test('takes a host out of the call when their sign-in ends', async () => {
  const { member, host } = await createLiveSession(api.url);
  const { refreshToken } = member.tokens;
  await bodyOf(member.post('/auth/logout', { refreshToken }));
  assert.ok(await host.until(({ socket }) => socket.disconnected));
});

test('tells both sides when the visit ends', async () => {
  const { member, room, host, guest } = await createLiveSession(api.url);
  await member.post(`/video-rooms/${room.id}/end`);
  const reasons = await Promise.all(
    [host, guest].map(side => side.until(seat => seat.dismissal)),
  );
  assert.deepEqual(reasons, ['ended', 'ended']);
});

import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from '../../../dev/server/startApi.js';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import {
  admit,
  createLiveSession,
  createQuickSession,
  sitAsHost,
} from '../../../dev/testing/video.js';
import { newSecret } from '../auth/tokens.js';

const TURN_SECRET = newSecret();
const api = await apiForTests({
  settings: {
    TURN_URL: 'turn:relay.example:3478, turns:relay.example:443',
    TURN_SECRET,
  },
});

/** A live call whose guest is on a second API over the same database. */
async function callAcrossTwoApis(context) {
  const { DATABASE_URL, MEDIA_DIR } = api.settings;
  const second = await startApi({
    settings: { DATABASE_URL, MEDIA_DIR },
    adapters: { clock: api.clock },
  });
  context.after(second.close);

  const session = await createQuickSession(api.url);
  const host = await sitAsHost(session);
  const guest = await sitAsGuest(session.room, { apiUrl: second.url });
  await admit(host, guest);
  return { ...session, host, guest };
}

test('gives an admitted guest a credential for the configured TURN server', async () => {
  const { guest } = await createLiveSession(api.url);
  const [{ urls, username, credential }] = guest.roster.peer.iceServers;
  assert.deepEqual(urls, [
    'turn:relay.example:3478',
    'turns:relay.example:443',
  ]);
  assert.equal(
    credential,
    createHmac('sha1', TURN_SECRET).update(username).digest('base64'),
  );
});

test('limits a TURN credential to six hours', async () => {
  const { host } = await createLiveSession(api.url);
  const [expiry] = host.roster.peer.iceServers[0].username.split(':');
  assert.equal(Math.round((expiry * 1000 - api.clock.now()) / 3_600_000), 6);
});

test('carries an offer too long for one database notice between two APIs', async context => {
  const { host, guest } = await callAcrossTwoApis(context);
  const offer = {
    attempt: 1,
    description: { type: 'offer', sdp: 'a'.repeat(20_000) },
  };
  host.socket.emit('signal', offer);
  assert.deepEqual(await guest.until(({ signals }) => signals[0]), offer);
});

test('ends the visit for a guest on another API', async context => {
  const { member, room, guest } = await callAcrossTwoApis(context);
  await member.post(`/video-rooms/${room.id}/end`);
  assert.equal(await guest.until(seat => seat.dismissal), 'ended');
});

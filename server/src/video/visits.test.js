import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import {
  admit,
  createVideoVisit,
  reloadRoom,
  sitAsHost,
} from '../../../dev/testing/video.js';

const api = await apiForTests();

function setStatus({ member, visit }, status) {
  return bodyOf(
    member.post(`/appointments/${visit.id}/status`, {
      status,
      version: visit.version,
      cancelReason: 'Sick',
    }),
  );
}

async function beginCall({ member, startVideo }) {
  const room = await startVideo();
  await admit(
    await sitAsHost({ apiUrl: api.url, member, room }),
    await sitAsGuest(room),
  );
  return room;
}

test('gives the practitioner the room that the client opened first', async () => {
  const { startVideo, enterFromClientApp } = await createVideoVisit(api.url);
  const { body: entry } = await enterFromClientApp();
  assert.equal((await startVideo()).shareUrl, entry.shareUrl);
});

test('opens one room when both sides arrive at once', async () => {
  const { startVideo, enterFromClientApp } = await createVideoVisit(api.url);
  const [room, entry] = await Promise.all([startVideo(), enterFromClientApp()]);
  assert.equal(entry.body.shareUrl, room.shareUrl);
});

test('reports the open room on its visit', async () => {
  const { member, visit, startVideo } = await createVideoVisit(api.url);
  const room = await startVideo();
  const { body } = await member.get(`/appointments/${visit.id}`);
  assert.equal(body.videoRoomId, room.id);
});

test('names the visit’s time in the message with its link', async () => {
  const { member, client, startVideo } = await createVideoVisit(api.url);
  const room = await startVideo();
  await member.post(`/video-rooms/${room.id}/send-link`, {
    messageId: crypto.randomUUID(),
  });
  const { body } = await member.get(`/clients/${client.id}/messages`);
  assert.equal(
    body.items[0].body,
    `Join your video visit on Wednesday, January 6 at 11:00: ${room.shareUrl}`,
  );
});

test('refuses to start video for a cancelled visit', async () => {
  const booking = await createVideoVisit(api.url);
  await setStatus(booking, 'cancelled');
  await assert.rejects(booking.startVideo(), /visit_closed/);
});

test('kills the link when its visit is cancelled', async () => {
  const booking = await createVideoVisit(api.url);
  const room = await booking.startVideo();
  await setStatus(booking, 'cancelled');
  assert.equal((await fetch(room.shareUrl)).status, 404);
});

test('keeps the link working for a visit moved to next week', async () => {
  const { member, visit, startVideo } = await createVideoVisit(api.url);
  const room = await startVideo();
  const start = '2027-01-13T16:00:00.000Z';
  await bodyOf(
    member.patch(`/appointments/${visit.id}`, {
      start,
      version: visit.version,
    }),
  );
  api.clock.set(start);
  assert.equal((await fetch(room.shareUrl)).status, 200);
});

test('keeps a call going when its visit is marked complete', async () => {
  const booking = await createVideoVisit(api.url);
  api.clock.set('2027-01-06T16:45:00.000Z');
  const room = await beginCall(booking);
  await setStatus(booking, 'completed');
  assert.equal((await reloadRoom({ ...booking, room })).status, 'live');
});

test('does not let a client open a room for a visit in person', async () => {
  const { practice, member, client, enterFromClientApp } =
    await createVideoVisit(api.url);
  const { body } = await enterFromClientApp(
    await practice.addVisit(member, client),
  );
  assert.equal(body.code, 'not_video_visit');
});

test('does not let a client open a room once the visit’s time has passed', async () => {
  const { visit, enterFromClientApp } = await createVideoVisit(api.url);
  api.clock.set(visit.end);
  assert.equal((await enterFromClientApp()).body.code, 'room_ended');
});

test('does not let a client reopen a visit that was held and ended', async () => {
  const booking = await createVideoVisit(api.url);
  const room = await beginCall(booking);
  await booking.member.post(`/video-rooms/${room.id}/end`);
  assert.equal((await booking.enterFromClientApp()).body.code, 'room_ended');
});

test('gives a new link when the practitioner starts video again after End', async () => {
  const { member, startVideo } = await createVideoVisit(api.url);
  const first = await startVideo();
  await member.post(`/video-rooms/${first.id}/end`);
  const second = await startVideo();
  assert.equal(second.status, 'open');
  assert.notEqual(second.shareUrl, first.shareUrl);
});

test('replaces a visit’s room that has expired', async () => {
  const { startVideo } = await createVideoVisit(api.url);
  await startVideo();
  api.clock.set('2027-01-06T23:00:00.000Z');
  assert.equal((await startVideo()).status, 'open');
});

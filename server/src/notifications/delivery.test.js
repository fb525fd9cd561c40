import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHANNELS } from '@chicory/domain/notifications';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  createClientWithApp,
  subscribe,
} from '../../../dev/testing/notifications.js';
import { create } from '../../../dev/testing/records.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import { changeMember } from '../../../dev/testing/team.js';

const api = await apiForTests();

async function waitForVideo({ practitioner, client }) {
  await sitAsGuest(
    await create(practitioner, '/video-rooms', { clientId: client.id }),
  );
}

const EVENTS = {
  booking_new: [scene => scene.book(), 'You have a new booking'],
  booking_cancelled: [scene => scene.cancel(), 'A booking was cancelled'],
  booking_rescheduled: [
    scene => scene.reschedule(),
    'A booking was rescheduled',
  ],
  message: [scene => scene.write(), 'You have a new message'],
  video_waiting: [waitForVideo, 'Someone is waiting for a video visit'],
};

async function receivedAt(address) {
  await api.runJobs();
  return [...api.gateway.sentTo(address), ...api.mailbox.sentTo(address)];
}

for (const [event, [happen, words]] of Object.entries(EVENTS)) {
  for (const channel of CHANNELS) {
    test(`says "${words}" by ${channel}, with no name or care detail`, async () => {
      const scene = await createClientWithApp(api.url);
      const addresses = await subscribe(scene.practitioner, event);
      await happen(scene);

      const received = await receivedAt(addresses[channel]);
      assert.deepEqual(
        received.map(({ text }) => text.includes(words)),
        [true],
      );
      assert.doesNotMatch(
        JSON.stringify(received),
        /Maëlle|Côté|Physiotherapy|knee/,
      );
    });
  }
}

test('tells nobody of their own action', async () => {
  const { practitioner, client, addVisit } = await createClientWithApp(api.url);
  await addVisit(practitioner, client);
  assert.deepEqual(await receivedAt(practitioner.email), []);
});

test('emails a practitioner by default when a colleague books them', async () => {
  const { owner, practitioner, client, addVisit } = await createClientWithApp(
    api.url,
  );
  await addVisit(owner, client, { memberId: practitioner.id });
  assert.equal((await receivedAt(practitioner.email)).length, 1);
});

test('tells the front desk of what a client does', async () => {
  const scene = await createClientWithApp(api.url);
  const frontDesk = await scene.addMember('frontdesk');
  await scene.book();
  assert.equal((await receivedAt(frontDesk.email)).length, 1);
});

test('does not tell a practitioner of a colleague’s client', async () => {
  const scene = await createClientWithApp(api.url);
  const colleague = await scene.addMember('practitioner');
  await scene.write();
  assert.deepEqual(await receivedAt(colleague.email), []);
});

test('tells the owner of a message when the client’s practitioner has left', async () => {
  const scene = await createClientWithApp(api.url);
  await api.query('update members set active = false where id = $1', [
    scene.practitioner.id,
  ]);
  await scene.write();
  assert.equal((await receivedAt(scene.owner.email)).length, 1);
});

test('sends nothing on a channel that is switched off', async () => {
  const { practitioner, book } = await createClientWithApp(api.url);
  await practitioner.patch('/notification-preferences', {
    event: 'booking_new',
    channel: 'email',
    enabled: false,
  });
  await book();
  assert.deepEqual(await receivedAt(practitioner.email), []);
});

test('pushes nothing to a phone that has signed out', async () => {
  const { practitioner, book } = await createClientWithApp(api.url);
  const { push } = await subscribe(practitioner, 'booking_new');
  await practitioner.post('/auth/logout', practitioner.tokens);
  await book();
  assert.deepEqual(await receivedAt(push), []);
});

test('retries a push that the gateway refused, without repeating the email', async () => {
  const { practitioner, book } = await createClientWithApp(api.url);
  const { push, email } = await subscribe(practitioner, 'booking_new');
  api.gateway.setDown(true);
  await book();
  await api.runJobs();
  api.gateway.setDown(false);
  await api.query(
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
  );
  assert.deepEqual(
    [(await receivedAt(push)).length, (await receivedAt(email)).length],
    [1, 1],
  );
});

test('tells the admins when a client cancels on a deactivated practitioner', async () => {
  const { owner, practitioner, platform, book } = await createClientWithApp(
    api.url,
  );
  const visit = await book();
  await api.runJobs();
  await changeMember(owner, practitioner, { active: false });
  await platform.post(`/appointments/${visit.id}/cancel`, {});

  const mails = await receivedAt(owner.email);
  assert.deepEqual(
    mails.map(mail => mail.subject),
    ['A booking was cancelled'],
  );
});

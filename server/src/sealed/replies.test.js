import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import {
  CHART_TEXTS,
  isMarked,
  markedScribe,
} from '../../../dev/testing/sealed/markers.js';
import { SAMPLES } from '../../../dev/testing/sealed/samples.js';
import {
  createFullScene,
  createStaffedClinic,
  send,
} from '../../../dev/testing/sealed/scene.js';
import { changeMember } from '../../../dev/testing/team.js';

const api = await apiForTests({ adapters: markedScribe });

const READS = SAMPLES.filter(({ request }) => request.method === 'GET');
const WRITES = SAMPLES.filter(sample => !READS.includes(sample));

/** A clinic with one of everything, and a way to send it all of `samples` as someone. */
async function prepare(samples) {
  const clinic = await createStaffedClinic(api);
  const frontDesk = await clinic.addMember('frontdesk');
  const colleague = await clinic.addMember('practitioner');
  const scene = await createFullScene(api, clinic);
  const requests = [];
  for (const { request } of samples) {
    requests.push(await scene.fill(request, { newId: crypto.randomUUID() }));
  }

  async function repliesTo(caller) {
    const replies = [];
    for (const request of requests) {
      replies.push((await send(api, caller, request)).body);
    }
    return replies;
  }

  return {
    ...clinic,
    frontDesk,
    colleague,
    clientId: await scene.get('client'),
    repliesTo,
  };
}

function chartTextsIn(replies) {
  return Object.values(CHART_TEXTS).filter(text =>
    replies.join().includes(text),
  );
}

test('shows the practitioner each kind of chart text', async () => {
  const { practitioner, repliesTo } = await prepare(READS);
  assert.deepEqual(
    chartTextsIn(await repliesTo(practitioner)),
    Object.values(CHART_TEXTS),
  );
});

test('shows the front desk no note, addendum, transcript or intake answer', async () => {
  const { frontDesk, repliesTo } = await prepare([...READS, ...WRITES]);
  assert.deepEqual(chartTextsIn(await repliesTo(frontDesk)), []);
});

test('shows no chart text to its author once they move to the front desk', async () => {
  const { owner, practitioner, repliesTo } = await prepare([
    ...READS,
    ...WRITES,
  ]);
  await bodyOf(changeMember(owner, practitioner, { role: 'frontdesk' }));
  assert.deepEqual(chartTextsIn(await repliesTo(practitioner)), []);
});

test('shows the platform no chart text', async () => {
  const { platform, repliesTo } = await prepare([...READS, ...WRITES]);
  assert.deepEqual(chartTextsIn(await repliesTo(platform)), []);
});

test('shows a practitioner no trace of a colleague’s client', async () => {
  const { colleague, clientId, repliesTo } = await prepare(READS);
  const replies = await repliesTo(colleague);
  assert.deepEqual(
    replies.filter(reply => isMarked(reply) || reply.includes(clientId)),
    [],
  );
});

test('shows another practice’s owner no trace of the client', async () => {
  const { clientId, repliesTo } = await prepare(READS);
  const replies = await repliesTo((await createStaffedClinic(api)).owner);
  assert.deepEqual(
    replies.filter(reply => isMarked(reply) || reply.includes(clientId)),
    [],
  );
});

test('shows not even the owner a password hash', async () => {
  const { owner, repliesTo } = await prepare(READS);
  assert.doesNotMatch((await repliesTo(owner)).join(), /\$argon2/);
});

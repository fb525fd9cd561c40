import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bodyOf } from '../../../dev/testing/caller.js';
import { startModelServer } from '../../../dev/testing/modelServer.js';
import { isMarked, MARKER } from '../../../dev/testing/sealed/markers.js';
import { allowedCaller } from '../../../dev/testing/sealed/rules.js';
import { SAMPLES } from '../../../dev/testing/sealed/samples.js';
import { createScene, send } from '../../../dev/testing/sealed/scene.js';
import {
  createWatchedClinic,
  startWatchedApi,
} from '../../../dev/testing/sealed/watch.js';
import { sitAsGuest } from '../../../dev/testing/seats.js';
import { sitAsHost } from '../../../dev/testing/video.js';
import { createDrafter } from '../scribe/drafter.js';

const api = await startWatchedApi();
after(api.close);

const leaksIn = output => Object.values(output).flat().filter(isMarked);
const loggedCodes = ({ logs }) => logs.map(line => line.err?.code);

/** Makes PostgreSQL refuse every write to `table`, with an error that quotes the row. */
async function breakTable(t, table) {
  await api.query(
    `alter table ${table} add constraint broken check (false) not valid`,
  );
  t.after(() => api.query(`alter table ${table} drop constraint broken`));
}

/** Drafts a recording that is going to fail, and gives all that came of it. */
async function failToDraft(t) {
  const clinic = await createWatchedClinic(api, t);
  const id = await (await createScene(api, clinic)).get('recording');
  const output = await clinic.takeOutput();
  const { state, error } = await bodyOf(
    clinic.practitioner.get(`/scribe-jobs/${id}`),
  );

  assert.equal(state, 'failed');
  return { ...output, error };
}

test('lets no client data out when every route is used', async t => {
  const clinic = await createWatchedClinic(api, t);
  for (const { request, rule } of SAMPLES) {
    const scene = await createScene(api, clinic);
    await send(api, allowedCaller(clinic, rule), await scene.fill(request));
  }
  const output = await clinic.takeOutput();

  assert.ok(Object.values(output).every(channel => channel.length > 0));
  assert.deepEqual(leaksIn(output), []);
});

test('lets none out when a client waits for a video visit', async t => {
  const clinic = await createWatchedClinic(api, t);
  const member = clinic.practitioner;
  const id = await (await createScene(api, clinic)).get('room');
  const room = await bodyOf(member.get(`/video-rooms/${id}`));
  const seats = [
    await sitAsGuest(room),
    await sitAsHost({ apiUrl: api.url, member, room }),
  ];
  const output = await clinic.takeOutput();

  assert.ok(output.pushesAndTexts.some(({ data }) => data?.refId === id));
  assert.deepEqual(
    leaksIn({ ...output, rosters: seats.map(seat => seat.roster) }),
    [],
  );
});

for (const [what, status, request] of [
  ['an unknown address', 404, { url: `/${MARKER}?q=${MARKER}` }],
  [
    'an address that cannot be decoded',
    400,
    { url: `/clients/${MARKER}%E0%A4%A` },
  ],
  [
    'an address that is too long',
    400,
    { url: `/clients/${MARKER.repeat(20)}` },
  ],
  [
    'broken JSON',
    400,
    { method: 'POST', url: '/clients', payload: `{"firstName": ${MARKER}` },
  ],
  [
    'an invalid field',
    400,
    { method: 'POST', url: '/clients', payload: { dob: MARKER } },
  ],
  [
    'too large a body',
    413,
    { method: 'POST', url: '/clients', payload: MARKER.repeat(200_000) },
  ],
]) {
  test(`lets none out when refusing ${what}`, async t => {
    const clinic = await createWatchedClinic(api, t);
    const headers = {
      ...clinic.owner.headers,
      'Content-Type': 'application/json',
    };
    const { statusCode, body } = await api.app.inject({ ...request, headers });

    assert.equal(statusCode, status);
    assert.deepEqual(leaksIn({ ...(await clinic.takeOutput()), body }), []);
  });
}

for (const [table, route] of [
  ['clients', 'POST /clients'],
  ['appointments', 'POST /appointments'],
  ['notes', 'PATCH /notes/*'],
  ['addenda', 'POST /notes/*/addenda'],
  ['messages', 'POST /clients/*/messages'],
  ['invoices', 'POST /invoices'],
  ['intake_forms', 'POST /platform/practices/*/intake-forms'],
]) {
  test(`lets none out when the database fails to write ${table}`, async t => {
    const clinic = await createWatchedClinic(api, t);
    const { request, rule } = SAMPLES.find(sample => sample.route === route);
    const filled = await (await createScene(api, clinic)).fill(request);
    await breakTable(t, table);
    const { body } = await send(api, allowedCaller(clinic, rule), filled);
    const output = await clinic.takeOutput();

    assert.ok(loggedCodes(output).includes('23514'));
    assert.deepEqual(leaksIn({ ...output, body }), []);
  });
}

for (const route of [
  'POST /appointments/*/notify',
  'POST /invoices/*/send',
  'POST /clients/*/messages',
]) {
  test(`lets none out when the mail of ${route} is refused`, async t => {
    const clinic = await createWatchedClinic(api, t);
    const { request } = SAMPLES.find(sample => sample.route === route);
    await send(
      api,
      clinic.practitioner,
      await (await createScene(api, clinic)).fill(request),
    );
    t.mock.method(api.mailer, 'send', async ({ to }) => {
      const response = `450 The mailbox of ${to} is full`;
      throw Object.assign(new Error(response), {
        code: 'EENVELOPE',
        responseCode: 450,
        response,
      });
    });
    const output = await clinic.takeOutput();

    assert.ok(output.jobs.some(job => job.last_error === 'EENVELOPE'));
    assert.deepEqual(leaksIn(output), []);
  });
}

test('lets none out when the database fails to write a transcript', async t => {
  await breakTable(t, 'scribe_passages');
  assert.deepEqual(leaksIn(await failToDraft(t)), []);
});

test('lets none out when the drafting server fails and quotes its prompt', async t => {
  const { url } = await startModelServer(t, body => ({ status: 500, body }));
  t.mock.method(
    api.drafter,
    'draft',
    createDrafter({ url, model: 'any' }).draft,
  );
  assert.deepEqual(leaksIn(await failToDraft(t)), []);
});

test('lets none out when the drafting model answers in prose', async t => {
  const choice = {
    finish_reason: 'stop',
    message: { content: `${MARKER} seems well.` },
  };
  const { url } = await startModelServer(t, () => ({
    body: { choices: [choice] },
  }));
  t.mock.method(
    api.drafter,
    'draft',
    createDrafter({ url, model: 'any' }).draft,
  );
  assert.deepEqual(leaksIn(await failToDraft(t)), []);
});

test('lets none out when the transcriber throws what it heard', async t => {
  t.mock.method(api.transcriber, 'transcribe', async () => JSON.parse(MARKER));
  assert.deepEqual(leaksIn(await failToDraft(t)), []);
});

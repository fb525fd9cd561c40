import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@chicory/domain/dates';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { lineOf } from '../../../dev/testing/billing.js';
import { allowedCaller } from '../../../dev/testing/sealed/rules.js';
import {
  inputsOf,
  readOperations,
  SAMPLES,
} from '../../../dev/testing/sealed/samples.js';
import {
  createScene,
  createStaffedClinic,
  send,
} from '../../../dev/testing/sealed/scene.js';

const MEGABYTE = 1024 * 1024;
const INTAKE = 'POST /platform/practices/*/intake-forms';

const api = await apiForTests();
const clinic = await createStaffedClinic(api);

const letters = length => 'é'.repeat(length);
const listOf = (length, itemAt) =>
  Array.from({ length }, (_, index) => itemAt(index));
const answering = answer => ({ answers: [{ question: 'Why?', answer }] });

/** Sends the route's sample request with these fields changed. */
async function sendWith(route, changes) {
  const { request, rule } = SAMPLES.find(sample => sample.route === route);
  const filled = await (await createScene(api, clinic)).fill(request);
  return send(api, allowedCaller(clinic, rule), {
    ...filled,
    body: { ...filled.body, ...changes },
  });
}

// prettier-ignore
const LIMITS = [
  [100,       'characters in a name',        'POST /clients',                 n => ({ lastName: letters(n) })],
  [500,       'characters in an address',    'POST /clients',                 n => ({ address: letters(n) })],
  [200,       'characters in a task',        'POST /tasks',                   n => ({ title: letters(n) })],
  [2099,      'as the year of a date',       'POST /tasks',                   n => ({ dueAt: `${n}-01-01` })],
  [2099,      'as the year of a visit',      'POST /appointments',            n => ({ start: `${n}-01-01T15:00:00Z` })],
  [1000,      'characters to the client',    'POST /appointments',            n => ({ noteToClient: letters(n) })],
  [52,        'visits in a series',          'POST /appointments',            n => ({ repeat: { everyWeeks: 4, count: n } })],
  [720,       'minutes in a service',        'POST /services',                n => ({ durationMin: n })],
  [9_999_999, 'as a price',                  'POST /services',                n => ({ price: `${n}.00` })],
  [99,        'percent of tax',              'POST /tax-rates',               n => ({ percent: `${n}` })],
  [92,        'days in an exception',        'POST /availability/exceptions', n => ({ date: '2030-01-01', lastDate: addDays('2030-01-01', n - 1) })],
  [100,       'lines on an invoice',         'POST /invoices',                n => ({ lines: listOf(n, () => lineOf('1')) })],
  [999,       'as a quantity',               'POST /invoices',                n => ({ lines: [lineOf('1', { qty: `${n}` })] })],
  [9_999_999, 'as an invoice’s total',       'POST /invoices',                n => ({ lines: [lineOf('1'), lineOf(`${n - 1}`)] })],
  [100_000,   'characters in a note',        'POST /notes',                   n => ({ body: [{ title: 'A', html: 'a' }, { title: 'B', html: letters(n - 1) }] })],
  [30,        'sections in a note',          'POST /notes',                   n => ({ body: listOf(n, at => ({ title: `${at}`, html: '' })) })],
  [100_000,   'characters in an addendum',   'POST /notes/*/addenda',         n => ({ body: letters(n) })],
  [5000,      'characters in a message',     'POST /clients/*/messages',      n => ({ body: letters(n) })],
  [90 * 60,   'seconds in a session',        'POST /scribe-jobs',             n => ({ durationSec: n })],
  [5 * 60,    'seconds in a summary',        'POST /scribe-jobs',             n => ({ durationSec: n, kind: 'summary' })],
  [200,       'files in a recording',        'POST /scribe-jobs/discarded-audio', n => ({ audioKeys: listOf(n, () => randomUUID()) })],
  [300,       'questions on a form',         INTAKE,                          n => ({ answers: listOf(n, () => ({ question: 'Why?' })) })],
  [10_000,    'characters in an answer',     INTAKE,                          n => answering(letters(n))],
  [200,       'items in an answer',          INTAKE,                          n => answering(listOf(n, String))],
  [200,       'labelled values in an answer', INTAKE,                         n => answering({ ...listOf(n, String) })],
];

for (const [limit, what, route, changesFor] of LIMITS) {
  test(`takes ${limit} ${what}, and no more`, async () => {
    const atLimit = await sendWith(route, changesFor(limit));
    const pastLimit = await sendWith(route, changesFor(limit + 1));

    assert.ok(atLimit.statusCode < 300, atLimit.body);
    assert.equal(pastLimit.statusCode, 400);
  });
}

test('states a bound for every text, list and whole number that it takes', async () => {
  const bounds = {
    string: ['maxLength', 'pattern', 'enum'],
    array: ['maxItems'],
    integer: ['maximum'],
    object: ['properties', 'maxProperties'],
  };
  const unbounded = [...(await readOperations(api))].flatMap(
    ([route, operation]) =>
      inputsOf(operation)
        .filter(({ schema }) =>
          bounds[schema.type]?.every(bound => !(bound in schema)),
        )
        .map(({ name }) => `${name} in ${route}`),
  );

  assert.deepEqual(unbounded, []);
});

test('refuses a page of more than 1,000', async () => {
  assert.equal((await clinic.owner.get('/clients?limit=1001')).status, 400);
});

test('refuses a JSON body of more than 1 MB', async () => {
  const reply = await sendWith('POST /clients', {
    padding: 'a'.repeat(MEGABYTE),
  });
  assert.equal(reply.statusCode, 413);
});

test('refuses a chunk of more than 1 MB', async () => {
  const url = `/media?key=${randomUUID()}&mime=application/pdf&size=${2 * MEGABYTE}&offset=0`;
  const bytes = Buffer.alloc(MEGABYTE + 1, '%PDF-');
  assert.equal(
    (await send(api, clinic.owner, { method: 'POST', url, bytes })).statusCode,
    413,
  );
});

test('refuses a huge list without reporting on each item', async () => {
  const reply = await sendWith('POST /invoices', {
    lines: listOf(300_000, () => ({})),
  });
  assert.deepEqual(reply.json().fields, {
    lines: 'An invoice holds at most 100 lines',
  });
});

test('refuses an answer nested 100,000 deep', async () => {
  const answer = '['.repeat(100_000) + ']'.repeat(100_000);
  const reply = await api.app.inject({
    method: 'POST',
    url: `/platform/practices/${clinic.id}/intake-forms`,
    headers: { ...clinic.platform.headers, 'Content-Type': 'application/json' },
    payload: `{"answers": [{"question": "Why?", "answer": ${answer}}]}`,
  });
  assert.ok('answers.0.answer' in reply.json().fields);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { requestsLike } from '../../../dev/testing/sealed/generate.js';
import { allowedCaller } from '../../../dev/testing/sealed/rules.js';
import {
  readOperations,
  SAMPLES,
} from '../../../dev/testing/sealed/samples.js';
import {
  createScene,
  createStaffedClinic,
  send,
} from '../../../dev/testing/sealed/scene.js';

const TRIES_WITH_BODY = 12;
const TRIES_WITHOUT_BODY = 4;

const api = await apiForTests({ adapters: { mailer: { send() {} } } });
const clinic = await createStaffedClinic(api);
const operations = await readOperations(api);

async function sendVariations({ route, request, rule }, seed) {
  const operation = operations.get(route);
  if (!operation.body && operation.parameters.length === 0) {
    return [];
  }
  const numRuns = operation.body ? TRIES_WITH_BODY : TRIES_WITHOUT_BODY;
  const variations = fc.sample(requestsLike(request, operation), {
    seed,
    numRuns,
  });
  const tries = [];
  let scene = await createScene(api, clinic);

  for (const variation of variations) {
    const { statusCode } = await send(
      api,
      allowedCaller(clinic, rule),
      await scene.fill(variation),
    );
    tries.push({
      statusCode,
      request: JSON.stringify(variation).slice(0, 500),
    });
    if (statusCode < 400 && request.method !== 'GET') {
      scene = await createScene(api, clinic);
    }
  }
  return tries;
}

test('never answers input generated from /openapi.json with a server error', async () => {
  const tries = [];
  for (const [seed, sample] of SAMPLES.entries()) {
    tries.push(...(await sendVariations(sample, seed)));
  }
  const pastValidation = tries.filter(({ statusCode }) => statusCode !== 400);

  assert.deepEqual(
    tries.filter(({ statusCode }) => statusCode >= 500),
    [],
  );
  assert.ok(pastValidation.length > tries.length / 2, 'Most input was invalid');
});

test('never answers a made-up cursor with a server error', async () => {
  const scene = await createScene(api, clinic);
  const lists = SAMPLES.filter(({ route }) =>
    operations.get(route).parameters.some(({ name }) => name === 'cursor'),
  );

  for (const { line, request, rule } of lists) {
    const [path, query = ''] = (await scene.fill(request)).url.split('?');
    for (const values of [[1e99], ['a\0b', 1.5], ['x', 'y', 'z']]) {
      const cursor = Buffer.from(JSON.stringify(values)).toString('base64url');
      const url = `${path}?cursor=${cursor}&${query}`;
      const reply = await send(api, allowedCaller(clinic, rule), { url });
      assert.ok(reply.statusCode < 500, line);
    }
  }
});

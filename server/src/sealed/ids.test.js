import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  CLIENT_RECORDS,
  PRACTICE_RECORDS,
} from '../../../dev/testing/sealed/makers.js';
import { allowedCaller, YES } from '../../../dev/testing/sealed/rules.js';
import {
  inputsOf,
  readOperations,
  SAMPLES,
} from '../../../dev/testing/sealed/samples.js';
import {
  createFullScene,
  createScene,
  createStaffedClinic,
  namesIn,
  send,
} from '../../../dev/testing/sealed/scene.js';

const api = await apiForTests({ adapters: { mailer: { send() {} } } });
const clinic = await createStaffedClinic(api);
const colleague = await clinic.addMember('practitioner', {
  scribeEnabled: true,
});

const ofOtherPractice = await createFullScene(
  api,
  await createStaffedClinic(api),
);
const ofColleague = await createFullScene(api, clinic, colleague);
const ofOtherClient = await createFullScene(api, clinic);

/** Sends a good request with one id swapped: for that scene's, and for one that names nothing. */
async function swapId({ request, rule }, name, otherScene) {
  const scene = await createScene(api, clinic);

  async function answerTo(id) {
    const filled = await scene.fill(request, { [name]: id });
    const { statusCode, body } = await send(
      api,
      allowedCaller(clinic, rule),
      filled,
    );
    return { statusCode, body };
  }

  return {
    foreign: await answerTo(await otherScene.get(name)),
    unknown: await answerTo(randomUUID()),
  };
}

test('has a sample for every id that a body or a query can hold', async () => {
  const untried = [...(await readOperations(api))].flatMap(
    ([route, { parameters, body }]) => {
      const samples = JSON.stringify(
        SAMPLES.filter(sample => sample.route === route),
      );
      return inputsOf({
        body,
        parameters: parameters.filter(each => each.in === 'query'),
      })
        .filter(({ schema }) => schema.format === 'uuid')
        .filter(({ name }) => !new RegExp(`\\b${name}\\W+{`).test(samples))
        .map(({ name }) => `${name} in ${route}`);
    },
  );

  assert.deepEqual(untried, []);
});

for (const sample of SAMPLES) {
  const names = namesIn(sample.request);
  const clientRecords = names.filter(name => name in CLIENT_RECORDS);
  const practiceRecords = names.filter(name => name in PRACTICE_RECORDS);

  for (const name of [...clientRecords, ...practiceRecords]) {
    test(`${sample.line} does not know another practice’s ${name}`, async () => {
      const { foreign, unknown } = await swapId(sample, name, ofOtherPractice);
      assert.deepEqual(foreign, unknown);
    });
  }

  for (const name of sample.rule.practitioner === YES ? clientRecords : []) {
    test(`${sample.line} does not know a colleague’s ${name}`, async () => {
      const { foreign, unknown } = await swapId(sample, name, ofColleague);
      assert.deepEqual(foreign, unknown);
    });
  }
}

for (const [route, name, status] of [
  ['POST /notes', 'visit', 404],
  ['POST /scribe-jobs', 'visit', 404],
  ['POST /invoices', 'visit', 400],
  ['POST /invoices/*/payments/*/reverse', 'payment', 404],
  ['GET /platform/practices/*/clients/*/media/*', 'attachment', 404],
]) {
  test(`${route} refuses the ${name} of another client in scope`, async () => {
    const sample = SAMPLES.find(each => each.route === route);
    const { foreign } = await swapId(sample, name, ofOtherClient);
    assert.equal(foreign.statusCode, status);
  });
}

for (const [route, name, select] of [
  ['DELETE /notes/*', 'draftNote', 'select from notes where id = $1'],
  [
    'DELETE /scribe-jobs/*',
    'recording',
    'select from scribe_jobs where id = $1',
  ],
  [
    'POST /scribe-jobs/discarded-audio',
    'audio',
    'select from media where key = $1',
  ],
]) {
  test(`${route} leaves a colleague’s ${name} in place`, async () => {
    await swapId(
      SAMPLES.find(each => each.route === route),
      name,
      ofColleague,
    );
    assert.equal(
      (await api.query(select, [await ofColleague.get(name)])).length,
      1,
    );
  });
}

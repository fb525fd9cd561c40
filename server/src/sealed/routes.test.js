import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { YES } from '../../../dev/testing/sealed/rules.js';
import { routeOf, SAMPLES } from '../../../dev/testing/sealed/samples.js';
import {
  createScene,
  createStaffedClinic,
  send,
} from '../../../dev/testing/sealed/scene.js';
import { changeMember } from '../../../dev/testing/team.js';

// Heard from Fastify itself, since a route can be left out of /openapi.json.
const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', route => registered.push(route)),
);

const api = await apiForTests({ adapters: { mailer: { send() {} } } });
const clinic = await createStaffedClinic(api);
const elsewhere = await createStaffedClinic(api);

const callers = {
  owner: clinic.owner,
  admin: await clinic.addMember('admin'),
  practitioner: clinic.practitioner,
  colleague: await clinic.addMember('practitioner', { scribeEnabled: true }),
  frontDesk: await clinic.addMember('frontdesk', { scribeEnabled: true }),
  outsider: await elsewhere.addMember('owner', { scribeEnabled: true }),
  intruder: {
    headers: { ...elsewhere.owner.headers, 'X-Practice-Id': clinic.id },
  },
  deactivated: await clinic.addMember('admin'),
  signedOut: { headers: { 'X-Practice-Id': clinic.id } },
  platform: clinic.platform,
  platformElsewhere: {
    ...elsewhere.platform,
    swaps: { practice: elsewhere.id },
  },
};
await bodyOf(
  changeMember(clinic.owner, callers.deactivated, { active: false }),
);

async function answersTo(request) {
  const answers = {};
  let scene = await createScene(api, clinic);

  for (const [name, caller] of Object.entries(callers)) {
    const { statusCode } = await send(
      api,
      caller,
      await scene.fill(request, caller.swaps),
    );
    answers[name] = statusCode < 400 ? YES : statusCode;

    const mayHaveChanged = answers[name] === YES && request.method !== 'GET';
    if (mayHaveChanged) {
      scene = await createScene(api, clinic);
    }
  }
  return answers;
}

test('has a stated rule for every route, in dev/testing/sealed/routes', () => {
  const shipped = registered
    .filter(({ method }) => !['HEAD', 'OPTIONS'].includes(method))
    .filter(({ url }) => !url.startsWith('/dev/'))
    .map(({ method, url }) => routeOf(method, url));
  const stated = new Set(SAMPLES.map(sample => sample.route));

  assert.deepEqual([...stated].sort(), shipped.sort());
});

for (const { line, request, rule } of SAMPLES) {
  test(`answers ${line} to each caller as its rule says`, async () => {
    assert.deepEqual(await answersTo(request), rule);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { addClient } from '../../../dev/testing/records.js';
import {
  SEARCH_CASES,
  SEARCHED_CLIENTS,
} from '../../../dev/testing/searchCases.js';

const api = await apiForTests();

async function ownerWithClients() {
  const owner = await (await createPractice(api.url)).addMember('owner');
  await Promise.all(SEARCHED_CLIENTS.map(client => addClient(owner, client)));
  return owner;
}

async function lastNames(member, query) {
  const { items } = await bodyOf(
    member.get(`/clients?${new URLSearchParams(query)}`),
  );
  return items.map(client => client.lastName);
}

const reader = await ownerWithClients();

for (const [q, expected] of SEARCH_CASES) {
  test(`finds ${expected.join(' and ') || 'no one'} for "${q}"`, async () => {
    assert.deepEqual(await lastNames(reader, { q }), expected);
  });
}

test('continues a list by last name from its cursor', async () => {
  const { nextCursor } = await bodyOf(reader.get('/clients?limit=2'));
  assert.deepEqual(await lastNames(reader, { cursor: nextCursor }), [
    'O’Brien',
    'Reyes-Whitford',
  ]);
});

test('refuses a cursor that it did not give out', async () => {
  assert.equal((await reader.get('/clients?cursor=nonsense')).status, 400);
});

test('finds a client under a name that the web platform wrote', async () => {
  const owner = await ownerWithClients();
  await api.query(
    "update clients set last_name = 'Bélanger' where practice_id = $1 and last_name = 'Cotter'",
    [owner.practiceId],
  );
  await api.runJobs();
  assert.deepEqual(await lastNames(owner, { q: 'belanger' }), ['Bélanger']);
});

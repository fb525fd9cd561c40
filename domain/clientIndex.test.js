import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEARCH_CASES, SEARCHED_CLIENTS } from '../dev/testing/searchCases.js';
import { placeInIndex, searchIndex, toIndexEntry } from './clientIndex.js';

const INDEX = SEARCHED_CLIENTS.map((client, id) =>
  toIndexEntry({ ...client, id }),
);

const find = (index, query) =>
  searchIndex(index, query).map(client => client.lastName);

for (const [query, lastNames] of SEARCH_CASES) {
  test(`finds ${lastNames.join(' and ') || 'no one'} offline by "${query}"`, () => {
    assert.deepEqual(find(INDEX, query), lastNames);
  });
}

test('moves a renamed client to their place in the alphabet', () => {
  const index = placeInIndex(INDEX, { ...INDEX[0].client, lastName: 'Émond' });

  assert.deepEqual(find(index, ''), [
    'Cotter',
    'Émond',
    'O’Brien',
    'Reyes-Whitford',
  ]);
});

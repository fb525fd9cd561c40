import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEARCH_CASES, SEARCHED_CLIENTS } from '../dev/testing/searchCases.js';
import { initialOf, searchIndex, toIndexEntry } from './clientIndex.js';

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

test('files every name under a letter, in the order that names sort', () => {
  const names = ['', '(unknown)', 'cote', 'zhang', 'жуков'];

  assert.deepEqual(names.map(initialOf), ['a', 'a', 'c', 'z', 'z']);
});

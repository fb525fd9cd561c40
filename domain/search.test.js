import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEARCH_CASES, SEARCHED_CLIENTS } from '../dev/testing/searchCases.js';
import { matchesTerms, searchTerms, searchTextOf } from './search.js';

for (const [query, expected] of SEARCH_CASES) {
  test(`matches "${query}" to ${expected.join(' and ') || 'no one'}`, () => {
    const found = SEARCHED_CLIENTS.filter(client =>
      matchesTerms(searchTextOf(client), searchTerms(query)),
    );
    assert.deepEqual(
      found.map(client => client.lastName),
      expected,
    );
  });
}

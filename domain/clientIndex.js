import { matchesTerms, searchTerms, searchTextOf } from './search.js';

/** Folding is the slow part of a search, so it is done once, before any. */
export function toIndexEntry(client) {
  return { id: client.id, searchText: searchTextOf(client), client };
}

/** The clients that the server would find for the same query. */
export function searchIndex(entries, query) {
  const terms = searchTerms(query);
  return entries
    .filter(entry => matchesTerms(entry.searchText, terms))
    .map(entry => entry.client);
}

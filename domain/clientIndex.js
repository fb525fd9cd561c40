import {
  matchesTerms,
  searchTerms,
  searchTextOf,
  sortNameOf,
} from './search.js';

export const INITIALS = [...'abcdefghijklmnopqrstuvwxyz'];

/** A name that sorts before "a" is filed under it, and one after "z" under that. */
export function initialOf(sortName) {
  if (sortName < 'a') {
    return 'a';
  }
  return sortName < 'z' ? sortName[0] : 'z';
}

/** Folding is the slow part of a search, so it is done once, before any. */
export function toIndexEntry(client) {
  return {
    id: client.id,
    sortName: sortNameOf(client),
    searchText: searchTextOf(client),
    client,
  };
}

/** The clients that the server would find for the same query. */
export function searchIndex(entries, query) {
  const terms = searchTerms(query);
  return entries
    .filter(entry => matchesTerms(entry.searchText, terms))
    .map(entry => entry.client);
}

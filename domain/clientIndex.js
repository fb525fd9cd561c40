import {
  matchesTerms,
  searchTerms,
  searchTextOf,
  sortNameOf,
} from './search.js';

/** Folding is the slow part of a search, so it is done once, before any. */
export function toIndexEntry(client) {
  return {
    id: client.id,
    sortName: sortNameOf(client),
    searchText: searchTextOf(client),
    client,
  };
}

/** The index with this client added or replaced, at their place in the alphabet. */
export function placeInIndex(entries, client) {
  const placed = toIndexEntry(client);
  const others = entries.filter(entry => entry.id !== placed.id);
  const comesBefore = ({ sortName, id }) =>
    sortName === placed.sortName ? id < placed.id : sortName < placed.sortName;
  const at = others.filter(comesBefore).length;
  return [...others.slice(0, at), placed, ...others.slice(at)];
}

/** The clients that the server would find for the same query. */
export function searchIndex(entries, query) {
  const terms = searchTerms(query);
  return entries
    .filter(entry => matchesTerms(entry.searchText, terms))
    .map(entry => entry.client);
}

import {
  INITIALS,
  initialOf,
  searchIndex,
  toIndexEntry,
} from '@chicory/domain/clientIndex';
import { idIn, recordUrl } from './records';

const FIRST_PAGE = 50;

export const initialOfEntry = entry => initialOf(entry.sortName);

const clientList = {
  url: /^\/clients$/,

  async answer({ shelf, isOffline, params: { q = '', archived = false } }) {
    // Online the server's pages follow, so the rest need not be read.
    const wanted = isOffline ? Infinity : FIRST_PAGE;
    let found = [];
    for (const initial of INITIALS) {
      const entries = await shelf.clients.read(initial);
      if (!entries) {
        return undefined;
      }
      found = found.concat(
        searchIndex(entries, q).filter(client => client.archived === archived),
      );
      if (found.length >= wanted) {
        break;
      }
    }
    return { items: found.slice(0, wanted), nextCursor: null };
  },
};

const oneClient = {
  url: recordUrl('/clients'),

  answer: async ({ shelf, url }) =>
    (await shelf.clients.find(idIn(url)))?.client,

  remember: ({ shelf }, client) =>
    shelf.clients.patch({
      records: [toIndexEntry(client)],
      keyOf: initialOfEntry,
    }),

  forget: ({ shelf, url }) => shelf.clients.remove(idIn(url)),
};

export default [clientList, oneClient];

import { placeInIndex, searchIndex } from '@chicory/domain/clientIndex';
import { idIn, recordUrl, without } from './records';

function changeEntries(shelf, change) {
  return shelf.update(
    'clients',
    clients => clients && { ...clients, entries: change(clients.entries) },
  );
}

const clientList = {
  url: /^\/clients$/,

  async answer({ shelf, params: { q = '', archived = false } }) {
    const clients = await shelf.read('clients');
    return (
      clients && {
        items: searchIndex(clients.entries, q).filter(
          client => client.archived === archived,
        ),
        nextCursor: null,
      }
    );
  },
};

const oneClient = {
  url: recordUrl('/clients'),

  async answer({ shelf, url }) {
    const clients = await shelf.read('clients');
    const id = idIn(url);
    return clients?.entries.find(entry => entry.id === id)?.client;
  },

  remember: ({ shelf }, client) =>
    changeEntries(shelf, entries => placeInIndex(entries, client)),

  forget: ({ shelf, url }) =>
    changeEntries(shelf, entries => without(entries, idIn(url))),
};

export default [clientList, oneClient];

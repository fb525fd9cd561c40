import { can } from '@chicory/domain/permissions';

/** The small lists that are kept whole, by the kind of record in them. */
export const LISTS = {
  availability: { url: '/availability' },
  holiday: { url: '/holidays', allPages: true },
  location: { url: '/locations', allPages: true },
  member: { url: '/members', allPages: true },
  noteTemplate: { url: '/note-templates', allPages: true },
  service: { url: '/services', allPages: true },
  task: { url: '/tasks', allPages: true },
  taxRate: { url: '/tax-rates', allPages: true },
};

export function listsFor(member) {
  return Object.values(LISTS).filter(
    list => list !== LISTS.noteTemplate || can(member, 'chart'),
  );
}

const URLS = Object.values(LISTS).map(list => list.url);

const keyOf = ({ url, params: { limit, ...filters } }) =>
  url + JSON.stringify(filters);

export default {
  url: new RegExp(`^(${URLS.join('|')})$`),

  answer: async lookup => (await lookup.shelf.read('lists'))?.[keyOf(lookup)],

  async remember(lookup, list) {
    // No sync renews the done tasks, so a client's name could outlast access to it.
    if (!list.nextCursor && !lookup.params.done) {
      await lookup.shelf.update('lists', lists => ({
        ...lists,
        [keyOf(lookup)]: list,
      }));
    }
  },
};

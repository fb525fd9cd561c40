import { searchTerms, sortNameOf } from '@chicory/domain/search';
import { and, eq, inArray, like, sql } from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { readCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { clients } from './tables.js';

const BEFORE_FIRST_CLIENT = ['', '00000000-0000-0000-0000-000000000000'];

export function visibleClients(actor) {
  return and(
    eq(clients.practiceId, actor.practiceId),
    seesClient(actor, clients.id),
  );
}

const selectClient = preparedInScope('select_client', (db, actor) =>
  db
    .select()
    .from(clients)
    .where(and(eq(clients.id, sql.placeholder('id')), visibleClients(actor))),
);

/** Every client id from a path or a body goes through here or `seesClient`. */
export async function requireClient(db, actor, id) {
  const [client] = await selectClient(db, actor, { id });
  if (!client) {
    throw notFound('client');
  }
  return client;
}

function pageOfClients(db, actor, matches) {
  return db
    .select()
    .from(clients)
    .where(
      and(
        visibleClients(actor),
        eq(clients.archived, sql.placeholder('archived')),
        sql`(${clients.sortName}, ${clients.id}) > (${sql.placeholder('afterName')}, ${sql.placeholder('afterId')})`,
        matches,
      ),
    )
    .orderBy(clients.sortName, clients.id)
    .limit(sql.placeholder('limit'));
}

const browseClients = preparedInScope('browse_clients', pageOfClients);

// The trigram index cannot serve `like all`, so it is given the longest term.
const searchClients = preparedInScope('search_clients', (db, actor) =>
  pageOfClients(
    db,
    actor,
    and(
      like(clients.searchText, sql.placeholder('longest')),
      sql`${clients.searchText} like all(${sql.placeholder('patterns')})`,
    ),
  ),
);

const containing = term => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

export async function listClients(db, actor, { q, archived, cursor, limit }) {
  const [afterName, afterId] = cursor
    ? readCursor(cursor, 2)
    : BEFORE_FIRST_CLIENT;
  const patterns = searchTerms(q)
    .map(containing)
    .sort((a, b) => b.length - a.length);
  const query = patterns.length > 0 ? searchClients : browseClients;
  const rows = await query(db, actor, {
    archived,
    afterName,
    afterId,
    patterns,
    longest: patterns[0],
    limit: limit + 1,
  });
  return toPage(rows, limit, client => [client.sortName, client.id]);
}

/** Clients, archived ones too, with this name and birth date. */
export async function listNamesakes(db, actor, person) {
  const items = await db
    .select()
    .from(clients)
    .where(
      and(
        visibleClients(actor),
        // Naming both values lets the index on names be used.
        inArray(clients.archived, [false, true]),
        eq(clients.sortName, sortNameOf(person)),
        eq(clients.dob, person.dob),
      ),
    );
  return { items, nextCursor: null };
}

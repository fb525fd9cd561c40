import { searchTerms, sortNameOf } from '@chicory/domain/search';
import { and, eq, inArray, like, sql } from 'drizzle-orm';
import {
  amongSeenClients,
  preparedInScope,
  preparedPage,
  seesClient,
} from '../access/scope.js';
import { LOWEST_ID, readCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { clients } from './tables.js';

const TRIGRAM_LENGTH = 3;
const BEFORE_FIRST_CLIENT = ['', LOWEST_ID];

export function visibleClients(actor) {
  return and(
    eq(clients.practiceId, actor.practiceId),
    seesClient(actor, clients.id),
  );
}

/** `visibleClients`, for a query that reads them all. */
export function allSeenClients(actor) {
  return and(
    eq(clients.practiceId, actor.practiceId),
    amongSeenClients(actor, clients.id),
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

const isListed = and(
  eq(clients.archived, sql.placeholder('archived')),
  sql`(${clients.sortName}, ${clients.id}) > (${sql.placeholder('afterName')}, ${sql.placeholder('afterId')})`,
);
const matchesAll = sql`${clients.searchText} like all(${sql.placeholder('patterns')})`;

function byName(db, ...conditions) {
  return db
    .select()
    .from(clients)
    .where(and(...conditions))
    .orderBy(clients.sortName, clients.id);
}

const browseClients = preparedPage('browse_clients', (db, actor, limit) =>
  byName(db, allSeenClients(actor), isListed).limit(limit),
);

// One or two letters match many names. `coalesce` has PostgreSQL expect that, so
// it reads in order of name and stops when the page is full.
const scanClients = preparedPage('scan_clients', (db, actor, limit) =>
  byName(
    db,
    allSeenClients(actor),
    isListed,
    sql`coalesce(${matchesAll}, false)`,
  ).limit(limit),
);

// The trigram index cannot serve `like all`, so it is given the longest term.
// `is true` keeps PostgreSQL from reading the whole index on names beside it.
const searchClients = preparedPage('search_clients', (db, actor, limit) =>
  byName(
    db,
    like(clients.searchText, sql.placeholder('longest')),
    sql`${and(matchesAll, isListed, visibleClients(actor))} is true`,
  ).limit(limit),
);

function queryFor([longestTerm]) {
  if (!longestTerm) {
    return browseClients;
  }
  return longestTerm.length < TRIGRAM_LENGTH ? scanClients : searchClients;
}

const containing = term => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

export async function listClients(db, actor, { q, archived, cursor, limit }) {
  const [afterName, afterId] = cursor
    ? readCursor(cursor, 2)
    : BEFORE_FIRST_CLIENT;
  const terms = searchTerms(q).sort((a, b) => b.length - a.length);
  const patterns = terms.map(containing);
  const rows = await queryFor(terms)(db, actor, {
    archived,
    afterName,
    afterId,
    patterns,
    longest: patterns[0],
    limit,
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

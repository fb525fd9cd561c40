import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
} from '@chicory/domain/schemas/common';
import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { clientTies } from './tables.js';

const PAGE_SIZES = [DEFAULT_PAGE_SIZE, 200, 500, MAX_PAGE_SIZE];

/** Whether the client is the member's own. Each may be a column or a value. */
export function isOwnClient(memberId, clientId) {
  return sql`exists (select from ${clientTies} where ${clientTies.memberId} = ${memberId} and ${clientTies.clientId} = ${clientId})`;
}

/** The one client scope. It goes in a query beside the test for the practice. */
export function seesClient(actor, clientId) {
  return actor.seesAllClients ? sql`true` : isOwnClient(actor.id, clientId);
}

/**
 * `seesClient`, for a list across the practice. Given an array, PostgreSQL
 * starts from a practitioner's own clients and never reads a colleague's rows.
 */
export function amongSeenClients(actor, clientId) {
  return actor.seesAllClients
    ? sql`true`
    : sql`${clientId} = any(array(select ${clientTies.clientId} from ${clientTies} where ${clientTies.memberId} = ${actor.id}))`;
}

/**
 * `prepared`, for a query that depends on the scope. `build(db, actor)` may use
 * the actor's `id`, `practiceId` and `seesAllClients`; the result runs as
 * `query(db, actor, values)`.
 */
export function preparedInScope(name, build) {
  const ids = {
    id: sql.placeholder('actorId'),
    practiceId: sql.placeholder('practiceId'),
  };
  const overAll = prepared(`${name}_all`, db =>
    build(db, { ...ids, seesAllClients: true }),
  );
  const overOwn = prepared(`${name}_own`, db =>
    build(db, { ...ids, seesAllClients: false }),
  );

  return (db, actor, values) => {
    const query = actor.seesAllClients ? overAll : overOwn;
    return query(db, {
      ...values,
      actorId: actor.id,
      practiceId: actor.practiceId,
    });
  };
}

/**
 * `preparedInScope`, for a page that `toPage` then cuts to `values.limit`.
 * `build(db, actor, limit)` is given a constant, because PostgreSQL plans for a
 * tenth of the table when a limit is a parameter.
 */
export function preparedPage(name, build) {
  const pages = PAGE_SIZES.map(size => ({
    size,
    query: preparedInScope(`${name}_${size}`, (db, actor) =>
      build(db, actor, sql.raw(String(size + 1))),
    ),
  }));

  return (db, actor, values) => {
    const { query } = pages.find(({ size }) => size >= values.limit);
    return query(db, actor, values);
  };
}

import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { clientTies } from './tables.js';

/** Whether the client is the member's own. Each may be a column or a value. */
export function isOwnClient(memberId, clientId) {
  return sql`exists (select from ${clientTies} where ${clientTies.memberId} = ${memberId} and ${clientTies.clientId} = ${clientId})`;
}

/** The one client scope. It goes in a query beside the test for the practice. */
export function seesClient(actor, clientId) {
  return actor.seesAllClients ? sql`true` : isOwnClient(actor.id, clientId);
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

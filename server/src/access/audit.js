import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { auditLog } from './tables.js';

const insertEntry = prepared('insert_audit_entry', db =>
  db.insert(auditLog).values({
    practiceId: sql.placeholder('practiceId'),
    actorId: sql.placeholder('actorId'),
    action: sql.placeholder('action'),
    refId: sql.placeholder('refId'),
    at: sql.placeholder('at'),
  }),
);

/** `action` names the record and the deed, as in 'client.create'. */
export function audit(tx, actor, action, refId) {
  return insertEntry(tx, {
    practiceId: actor.practiceId,
    actorId: actor.id,
    action,
    refId,
    at: actor.now,
  });
}

import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { activity } from './tables.js';

const insertEntry = prepared('insert_activity', db =>
  db.insert(activity).values({
    practiceId: sql.placeholder('practiceId'),
    type: sql.placeholder('type'),
    refType: sql.placeholder('refType'),
    refId: sql.placeholder('refId'),
    clientId: sql.placeholder('clientId'),
    memberId: sql.placeholder('memberId'),
    actorId: sql.placeholder('actorId'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

/** `entry` is `{type, refType, refId, clientId}`, and `memberId` for a visit. */
export function addActivity(tx, actor, entry) {
  return insertEntry(tx, {
    memberId: null,
    ...entry,
    practiceId: actor.practiceId,
    actorId: actor.id,
    createdAt: actor.now,
  });
}

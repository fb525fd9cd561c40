import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { preparedInScope, seesClient } from '../access/scope.js';
import { requireClient } from '../clients/queries.js';
import { announce } from '../database/database.js';
import { listAudience } from '../live/audience.js';
import { messages, threads, unreadThreads } from './tables.js';

// The badge stops at 99+. Stopping there too keeps the count quick for an admin
// who never opens their colleagues' threads.
const MAX_COUNTED = 100;

const selectUnreadCounts = preparedInScope(
  'select_unread_counts',
  (db, actor) =>
    db
      .select({ count: unreadThreads.count })
      .from(unreadThreads)
      .where(
        and(
          eq(unreadThreads.memberId, actor.id),
          seesClient(actor, unreadThreads.clientId),
        ),
      )
      .limit(sql.raw(String(MAX_COUNTED))),
);

export async function countUnreadMessages(db, actor) {
  const rows = await selectUnreadCounts(db, actor);
  const total = rows.reduce((sum, row) => sum + row.count, 0);
  return Math.min(total, MAX_COUNTED);
}

/** Adds one unread message for each member who sees the client. */
export async function markUnread(tx, { practiceId, now }, clientId) {
  const memberIds = await listAudience(tx, { practiceId, clientId });
  if (memberIds.length === 0) {
    return;
  }
  await tx
    .insert(unreadThreads)
    .values(
      memberIds.map(memberId => ({
        memberId,
        clientId,
        count: 1,
        lastReceivedAt: now,
      })),
    )
    .onConflictDoUpdate({
      target: [unreadThreads.clientId, unreadThreads.memberId],
      set: { count: sql`${unreadThreads.count} + 1`, lastReceivedAt: now },
    });
}

/** The member has seen the thread up to `position`. Nobody else's mark moves. */
export async function markReadByMember(tx, actor, clientId, position) {
  await lockThread(tx, actor, clientId);
  await stampReadAt(tx, actor, { clientId, position, senderType: 'client' });

  const count = await tx.$count(
    messages,
    and(
      eq(messages.threadClientId, clientId),
      eq(messages.senderType, 'client'),
      gt(messages.position, position),
    ),
  );
  const ownMark = and(
    eq(unreadThreads.clientId, clientId),
    eq(unreadThreads.memberId, actor.id),
    gt(unreadThreads.count, count),
  );
  const { rowCount } =
    count === 0
      ? await tx.delete(unreadThreads).where(ownMark)
      : await tx.update(unreadThreads).set({ count }).where(ownMark);
  if (rowCount > 0) {
    announce(tx, actor, {
      kind: 'message',
      id: clientId,
      memberIds: [actor.id],
    });
  }
}

export async function markReadByClient(tx, actor, clientId, position) {
  await lockThread(tx, actor, clientId);
  const { rowCount } = await stampReadAt(tx, actor, {
    clientId,
    position,
    senderType: 'member',
  });
  if (rowCount > 0) {
    announce(tx, actor, { kind: 'message', id: clientId, clientId });
  }
}

/** Keeps a new message from arriving between the count and the mark. */
async function lockThread(tx, actor, clientId) {
  await requireClient(tx, actor, clientId);
  await tx
    .select()
    .from(threads)
    .where(eq(threads.clientId, clientId))
    .for('update');
}

function stampReadAt(tx, actor, { clientId, position, senderType }) {
  return tx
    .update(messages)
    .set({ readAt: actor.now })
    .where(
      and(
        eq(messages.threadClientId, clientId),
        eq(messages.senderType, senderType),
        lte(messages.position, position),
        isNull(messages.readAt),
      ),
    );
}

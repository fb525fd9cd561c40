import { sql } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { addActivity } from '../activity/operations.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import { announce } from '../database/database.js';
import { queueJob } from '../jobs/queue.js';
import { claimMedia } from '../media/claims.js';
import { notifyMembers } from '../notifications/notify.js';
import { getMessage } from './queries.js';
import { messages, threads } from './tables.js';
import { markUnread } from './unread.js';

/** A member writes to the client. The platform writes as the client. */
export async function sendMessage(tx, actor, input) {
  const { id, clientId, body, attachments = [] } = input;
  await requireClient(tx, actor, clientId);
  if (!(await claimId(tx, actor, 'message', input))) {
    return getMessage(tx, id);
  }

  const isFromClient = actor.role === 'platform';
  const keys = attachments.map(attachment => attachment.key);
  const files = await claimMedia(tx, actor, {
    keys,
    ownerType: 'message',
    ownerId: id,
    clientId,
  });
  await tx.insert(messages).values({
    id,
    practiceId: actor.practiceId,
    threadClientId: clientId,
    position: await extendThread(tx, actor, clientId),
    senderType: isFromClient ? 'client' : 'member',
    memberId: actor.id,
    body,
    attachments: files.map((file, index) => ({
      ...file,
      name: attachments[index].name,
    })),
    createdAt: actor.now,
  });

  if (isFromClient) {
    await markUnread(tx, actor, clientId);
    await notifyMembers(tx, actor, {
      event: 'message',
      clientId,
      refId: clientId,
    });
  } else {
    await queueJob(tx, 'emailMessageNotice', { messageId: id });
  }
  const type = isFromClient ? 'message_received' : 'message_sent';
  await addActivity(tx, actor, {
    type,
    refType: 'thread',
    refId: clientId,
    clientId,
  });
  await audit(tx, actor, 'message.send', id);
  announce(tx, actor, { kind: 'message', id: clientId, clientId });
  return getMessage(tx, id);
}

/** Gives the next position, and holds the thread's lock until the commit. */
async function extendThread(tx, actor, clientId) {
  const lastMessageAt = actor.now;
  const [thread] = await tx
    .insert(threads)
    .values({
      clientId,
      practiceId: actor.practiceId,
      lastPosition: 1,
      lastMessageAt,
    })
    .onConflictDoUpdate({
      target: threads.clientId,
      set: { lastPosition: sql`${threads.lastPosition} + 1`, lastMessageAt },
    })
    .returning();
  return thread.lastPosition;
}

import { NOTIFICATION_TEXTS } from '@chicory/domain/notifications';
import { eq } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { queueJob } from '../jobs/queue.js';
import { signInRoom } from '../live/sockets.js';
import { getPreferences } from './preferences.js';
import { listPushTokens } from './pushTokens.js';
import { listRecipients } from './recipients.js';
import { pushTokens } from './tables.js';

const EMAIL_FOOTER =
  'Open Chicory to see it. You can turn these emails off under Settings, Notifications.';

export default function notificationJobs({
  database,
  io,
  mailer,
  pushSender,
  textSender,
}) {
  const { db } = database;

  /** Each delivery is a job of its own, so that one's retry repeats no other. */
  async function queueDeliveries(tx, notification, { id: memberId, userId }) {
    const { events } = await getPreferences(tx, memberId);
    const wants = events.find(({ event }) => event === notification.event);

    const phones = wants.push ? await listPushTokens(tx, userId) : [];
    for (const { signInId } of phones) {
      io.to(signInRoom(signInId)).emit('notification', notification);
      if (pushSender) {
        await queueJob(tx, 'pushNotification', { notification, signInId });
      }
    }
    if (wants.email && mailer) {
      await queueJob(tx, 'emailNotification', { notification, userId });
    }
    if (wants.sms && textSender) {
      await queueJob(tx, 'textNotification', { notification, memberId });
    }
  }

  return {
    notifyMembers: happening =>
      database.transaction(async tx => {
        for (const member of await listRecipients(tx, happening)) {
          await queueDeliveries(tx, happening.notification, member);
        }
      }),

    async pushNotification({ notification, signInId }) {
      const [phone] = await db
        .select()
        .from(pushTokens)
        .where(eq(pushTokens.signInId, signInId));
      if (phone) {
        const text = NOTIFICATION_TEXTS[notification.event];
        await pushSender.send(`${notification.id}:${signInId}`, {
          to: phone.token,
          text,
          data: notification,
        });
      }
    },

    async emailNotification({ notification, userId }) {
      const [user] = await db.select().from(users).where(eq(users.id, userId));
      const subject = NOTIFICATION_TEXTS[notification.event];
      await mailer.send({
        to: user.email,
        subject,
        text: `${subject}.\n\n${EMAIL_FOOTER}`,
      });
    },

    async textNotification({ notification, memberId }) {
      const { phone } = await getPreferences(db, memberId);
      if (phone) {
        const text = `Chicory: ${NOTIFICATION_TEXTS[notification.event]}`;
        await textSender.send(`${notification.id}:${memberId}`, {
          to: phone,
          text,
        });
      }
    },
  };
}

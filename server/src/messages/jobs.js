import { eq } from 'drizzle-orm';
import { clients } from '../clients/tables.js';
import { messages } from './tables.js';

// A family may share the address, so this names no client, sender or practice.
const NOTICE = {
  subject: 'You have a new secure message',
  text: 'A secure message is waiting for you. Open your client app to read it.',
};

export default function messageJobs({ database, mailer }) {
  return {
    async emailMessageNotice({ messageId }) {
      const [{ email, readAt }] = await database.db
        .select({ email: clients.email, readAt: messages.readAt })
        .from(messages)
        .innerJoin(clients, eq(clients.id, messages.threadClientId))
        .where(eq(messages.id, messageId));
      if (mailer && email && !readAt) {
        await mailer.send({ to: email, ...NOTICE });
      }
    },
  };
}

import { INVITE_LIFE_DAYS } from '@chicory/domain/team';
import { eq } from 'drizzle-orm';
import { issueLink } from './inviteLinks.js';
import { announceInvite } from './invites.js';
import { invites } from './tables.js';

function inviteMail({ email, inviterName, practiceName, key }, publicUrl) {
  return {
    to: email,
    subject: `Join ${practiceName} on Chicory`,
    text: [
      `${inviterName} has invited you to join ${practiceName} on Chicory.`,
      `Open this link to accept:\n${publicUrl}/invitation/${key}`,
      `The link works once, for ${INVITE_LIFE_DAYS} days. If you were not expecting it, you can ignore this email.`,
    ].join('\n\n'),
  };
}

export default function memberJobs({ database, mailer, settings }) {
  function setDelivery(invite, delivery) {
    return database.transaction(async tx => {
      await tx
        .update(invites)
        .set({ delivery })
        .where(eq(invites.id, invite.id));
      announceInvite(tx, invite, invite.id);
    });
  }

  return {
    async sendInvite({ inviteId }) {
      const invite = await issueLink(database.db, inviteId);
      if (!invite) {
        return;
      }
      try {
        await mailer.send(inviteMail(invite, settings.PUBLIC_URL));
      } catch (error) {
        await setDelivery(invite, 'failed');
        throw error;
      }
      await setDelivery(invite, 'sent');
    },
  };
}

import { bodyOf } from './caller.js';
import { create } from './records.js';

/** Invites someone, lets the mail go out, and adds the `link` in it to the invitation. */
export async function invite(api, manager, details) {
  const invitation = await create(manager, '/members', {
    email: `${crypto.randomUUID()}@example.com`,
    role: 'practitioner',
    ...details,
  });
  return { ...invitation, link: await latestInviteLink(api, invitation.email) };
}

export async function latestInviteLink(api, email) {
  await api.runJobs();
  return api.mailbox
    .sentTo(email)
    .at(-1)
    ?.text.match(/http\S+/)[0];
}

/** Sends `changes` to a member's record, at its current version. */
export async function changeMember(sender, member, changes) {
  const path = `/members/${member.id}`;
  const { version } = await bodyOf(sender.get(path));
  return sender.patch(path, { version, ...changes });
}

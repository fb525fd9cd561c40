import { bodyOf } from './caller.js';
import { uploadFile } from './media.js';
import { createPractice } from './practice.js';
import { addClient, create } from './records.js';

// In each of these the caller is a member, or `practice.platform` for the client.

export async function sendMessage(caller, client, body, files = []) {
  const attachments = [];
  for (const file of files) {
    attachments.push({ key: await uploadFile(caller, file), name: file.name });
  }
  return create(caller, `/clients/${client.id}/messages`, {
    body,
    attachments,
  });
}

export async function listMessages(caller, client) {
  return (await bodyOf(caller.get(`/clients/${client.id}/messages`))).items;
}

export function readUpTo(caller, { threadClientId, position }) {
  return bodyOf(
    caller.post(`/clients/${threadClientId}/messages/read`, { position }),
  );
}

/** A practice with one practitioner and their client, who have not yet written. */
export async function createCorrespondents(apiUrl, clientDetails) {
  const practice = await createPractice(apiUrl);
  const practitioner = await practice.addMember('practitioner');
  const client = await addClient(practitioner, clientDetails);
  return { ...practice, practitioner, client };
}

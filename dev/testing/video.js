import { bodyOf } from './caller.js';
import { createPractice } from './practice.js';
import { addClient, create, createClinic } from './records.js';
import { sitAsGuest, sitWithToken } from './seats.js';

/** A practitioner, their client, and a quick room for the two. */
export async function createQuickSession(apiUrl, details = {}) {
  const practice = await createPractice(apiUrl);
  const member = await practice.addMember('practitioner', details.member);
  const client = await addClient(member, details.client);
  const room = await create(member, '/video-rooms', { clientId: client.id });
  return { apiUrl, practice, member, client, room };
}

/** A practitioner's video visit today, from 11:00 to 11:50, with no room yet. */
export async function createVideoVisit(apiUrl, details = {}) {
  const practice = await createClinic(apiUrl);
  const member = await practice.addMember('practitioner', details.member);
  const client = await addClient(member);
  const online = await create(practice.owner, '/locations', {
    name: 'Online',
    isVirtual: true,
  });
  const visit = await practice.addVisit(member, client, {
    locationId: online.id,
    start: '2027-01-06T16:00:00.000Z',
  });
  return {
    practice,
    member,
    client,
    visit,
    startVideo: () =>
      create(member, '/video-rooms', { appointmentId: visit.id }),
    enterFromClientApp: ({ id } = visit) =>
      practice.platform.post(`/appointments/${id}/video-room`),
  };
}

export async function sitAsHost({ apiUrl, member, room }) {
  const { token } = await bodyOf(member.post(`/video-rooms/${room.id}/token`));
  return sitWithToken(apiUrl, token);
}

export async function admit(host, guest) {
  host.socket.emit('admit', guest.id);
  await guest.until(({ roster }) => roster.peer);
  await host.until(({ roster }) => roster.peer?.id === guest.socket.id);
}

/** A quick session whose guest has been admitted. */
export async function createLiveSession(apiUrl) {
  const session = await createQuickSession(apiUrl);
  const host = await sitAsHost(session);
  const guest = await sitAsGuest(session.room);
  await admit(host, guest);
  return { ...session, host, guest };
}

export function reloadRoom({ member, room }) {
  return bodyOf(member.get(`/video-rooms/${room.id}`));
}

import { screen } from '@testing-library/react-native';
import { createQuickSession, createVideoVisit } from '../../dev/testing/video';
import { addClient, apiUrl, createPractice, openApp, press } from '../support';
import { clientArrives, openCameraCheck } from './support';

const openVisit = (member, visit) =>
  openApp(member, {
    route: 'Appointment',
    params: { appointmentId: visit.id },
  });

async function messagesTo(member, client) {
  const { body } = await member.get(`/clients/${client.id}/messages`);
  return body.items.map(message => message.body);
}

test('starts video from a visit and sends its link', async () => {
  const { member, client, visit } = await createVideoVisit(apiUrl);
  await openVisit(member, visit);

  await press('Start video');
  await press('Send link by message');

  await screen.findByText('Link sent by message');
  expect(await messagesTo(member, client)).toEqual([
    expect.stringContaining('/join/'),
  ]);
});

test('does not offer the front desk video', async () => {
  const { practice, visit } = await createVideoVisit(apiUrl);
  await openVisit(await practice.addMember('frontdesk'), visit);
  await screen.findByRole('button', { name: 'Confirm' });
  expect(screen.queryByText('Start video')).toBeNull();
});

test('sends the chosen client the link of a quick session', async () => {
  const member = await (await createPractice()).addMember('practitioner');
  const client = await addClient(member);
  await openApp(member, { route: 'VideoRooms' });

  await press('Quick session');
  await press(/Maëlle Côté/);
  await press('Send link and start');

  await screen.findByRole('button', { name: 'Join visit' });
  expect(await messagesTo(member, client)).toEqual([
    expect.stringContaining('/join/'),
  ]);
});

test('counts a client on Home as soon as they are waiting', async () => {
  const { member, room } = await createQuickSession(apiUrl);
  await openApp(member);
  await screen.findByRole('button', { name: 'Clients waiting, 0' });
  await clientArrives(room);
  expect(
    await screen.findByRole('button', { name: 'Clients waiting, 1' }),
  ).toBeOnTheScreen();
});

test('marks a room as soon as its client is waiting', async () => {
  const { member, room } = await createQuickSession(apiUrl);
  await openApp(member, { route: 'VideoRooms' });
  await screen.findByText('Not here yet');
  await clientArrives(room);
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});

test('clears the mark when the client closes their page', async () => {
  const { member, room } = await createQuickSession(apiUrl);
  const guest = await clientArrives(room);
  await openApp(member, { route: 'VideoRooms' });
  await screen.findByText('Waiting');
  guest.socket.close();
  expect(await screen.findByText('Not here yet')).toBeOnTheScreen();
});

test('kills the link of a room that is closed unused', async () => {
  const { room } = await openCameraCheck();
  await press('Close this room');
  await press('Close room');
  await screen.findByText('This room is closed');
  expect((await fetch(room.shareUrl)).status).toBe(404);
});

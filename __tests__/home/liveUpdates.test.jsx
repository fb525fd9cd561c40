import { screen, waitFor } from '@testing-library/react-native';
import { addClient, createClinic, openApp } from '../support';

test('catches up on what happened while the socket was cut', async () => {
  const { owner, addVisit } = await createClinic();
  const app = await openApp(owner);
  await app.listening();

  app.faults.setReachable(false);
  await waitFor(() =>
    expect(app.services.socket.state.get().connected).toBe(false),
  );
  await addVisit(owner, await addClient(owner));
  app.faults.setReachable(true);

  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('adds a client to a practitioner’s open list when they are booked together', async () => {
  const clinic = await createClinic();
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(clinic.owner);
  const app = await openApp(practitioner, { route: 'Clients' });
  await screen.findByText('No clients yet');
  await app.listening();
  await app.loaded();

  await clinic.addVisit(clinic.owner, client, { memberId: practitioner.id });

  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('returns to sign-in when the server ends the sign-in', async () => {
  const { owner } = await createClinic();
  const app = await openApp(owner);
  await app.listening();
  const tokens = JSON.parse(await app.device.keystore.get('tokens'));
  await owner.post('/auth/logout', tokens);
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

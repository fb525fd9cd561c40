import { screen, waitFor } from '@testing-library/react-native';
import { addClient, createClinic, openApp } from '../support';

const socketBecomes = (app, connected) =>
  waitFor(() => expect(app.services.socket.state.get()).toEqual({ connected }));

test('catches up on what happened while the socket was cut', async () => {
  const { owner, addVisit } = await createClinic();
  const app = await openApp(owner);
  await socketBecomes(app, true);

  app.faults.setReachable(false);
  await socketBecomes(app, false);
  await addVisit(owner, await addClient(owner));
  app.faults.setReachable(true);

  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('returns to sign-in when the server ends the sign-in', async () => {
  const { owner } = await createClinic();
  const app = await openApp(owner);
  await socketBecomes(app, true);
  const tokens = JSON.parse(await app.device.keystore.get('tokens'));
  await owner.post('/auth/logout', tokens);
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

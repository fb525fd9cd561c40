import { screen, waitFor } from '@testing-library/react-native';
import {
  addClient,
  bodyOf,
  createClinic,
  openApp,
  press,
  type,
} from '../support';

let app;
let client;
let owner;

const saveButton = () => screen.getByRole('button', { name: 'Save client' });

beforeEach(async () => {
  ({ owner } = await createClinic());
  client = await addClient(owner);
  app = await openApp(owner, {
    route: 'ClientForm',
    params: { clientId: client.id },
  });
  await type('First name', 'Mae');
});

test('disables saving while there is no network', async () => {
  await app.goOffline();

  expect(saveButton()).toBeDisabled();
});

test('saves what was typed once the network is back', async () => {
  await app.goOffline();
  await app.goOnline();

  await press('Save client');

  expect(await screen.findByText('Client saved')).toBeOnTheScreen();
});

test('comes back online by itself once the server answers again', async () => {
  app.faults.script({ method: 'PATCH', answer: 503 });

  await press('Save client');

  await screen.findByText(/You are offline/);
  await waitFor(() => expect(saveButton()).toBeEnabled());
});

test('shows a plain refusal for a 403', async () => {
  app.faults.script({ method: 'PATCH', answer: 403 });

  await press('Save client');

  expect(
    await screen.findByText('Your role does not allow this.'),
  ).toBeOnTheScreen();
});

test('keeps what was typed after a 500', async () => {
  app.faults.script({ method: 'PATCH', answer: 500 });

  await press('Save client');

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mae');
});

test('reloads a record that was updated elsewhere, and says so', async () => {
  const path = `/clients/${client.id}`;
  // The reload that the socket sets off fails, so the form stays out of date.
  app.faults.script({ method: 'GET', path, answer: 500, times: Infinity });
  app.faults.script({ method: 'PATCH', answer: 'hold' });
  await bodyOf(
    owner.patch(path, { version: client.version, lastName: 'Tremblay' }),
  );
  await press('Save client');

  app.faults.clear();
  app.faults.release();

  expect(await screen.findByText('Updated elsewhere')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Tremblay')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { addClient, createClinic, openApp, press, type } from '../support';
import runSql from '../support/runSql';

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
  await app.loaded();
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

test('disables saving when the server stops answering', async () => {
  app.faults.script({ answer: 503, times: Infinity });

  await press('Save client');

  await screen.findByText(/You are offline/);
  expect(saveButton()).toBeDisabled();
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

test('reloads a record that plain SQL has updated, and says so', async () => {
  await runSql(`update clients set last_name = 'Tremblay' where id = $1`, [
    client.id,
  ]);

  await press('Save client');

  expect(await screen.findByText('Updated elsewhere')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Tremblay')).toBeOnTheScreen();
});

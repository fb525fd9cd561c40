import { screen, waitFor } from '@testing-library/react-native';
import { addClient, createClinic, openApp, setNow, type } from '../support';

let clinic;
let client;

async function reopenOffline() {
  const app = await openApp(clinic.owner);
  await app.restart({ offline: true });
  return app;
}

beforeEach(async () => {
  clinic = await createClinic();
  client = await addClient(clinic.owner, { phone: '(416) 555-0142' });
});

test('shows the day on a cold start with no network', async () => {
  await clinic.addVisit(clinic.owner, client);

  await reopenOffline();

  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('shows the Offline banner with the time of the last sync', async () => {
  const app = await openApp(clinic.owner);
  await setNow('2027-01-06T19:00:00.000Z');

  await app.restart({ offline: true });

  expect(await screen.findByText(/^Last synced 10:2\d$/)).toBeOnTheScreen();
});

test('shows the new day’s visits on a morning with no network', async () => {
  const tomorrows = await addClient(clinic.owner, { firstName: 'Ana' });
  await clinic.addVisit(clinic.owner, client);
  await clinic.addVisit(clinic.owner, tomorrows, {
    start: '2027-01-07T15:00:00.000Z',
  });
  const app = await openApp(clinic.owner);
  await setNow('2027-01-07T13:00:00.000Z');

  await app.restart({ offline: true });

  expect(await screen.findByText('Ana Côté')).toBeOnTheScreen();
  expect(screen.queryByText('Maëlle Côté')).not.toBeOnTheScreen();
});

test.each([
  ['30 days back', '2026-12-07T15:00:00.000Z'],
  ['90 days ahead', '2027-04-06T15:00:00.000Z'],
])('opens a visit %s that was never looked at', async (when, start) => {
  const visit = await clinic.addVisit(clinic.owner, client, { start });
  const app = await reopenOffline();

  await app.goTo('Appointment', { appointmentId: visit.id });

  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('shows a calendar that was never opened', async () => {
  await clinic.addVisit(clinic.owner, client);
  const app = await reopenOffline();

  await app.goTo('Calendar');

  expect(await screen.findByText(/Maëlle Côté/)).toBeOnTheScreen();
});

test('searches clients whose list was never opened', async () => {
  await addClient(clinic.owner, { firstName: 'Mael', lastName: 'Cotter' });
  const app = await reopenOffline();
  await app.goTo('Clients');
  await screen.findByText('Mael Cotter');

  await type('Search clients', '+1 416-555-0142');

  await waitFor(() =>
    expect(screen.queryByText('Mael Cotter')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Maëlle Côté')).toBeOnTheScreen();
});

test('replaces what the cache drew with the server’s reply', async () => {
  const app = await openApp(clinic.owner);

  await app.restart({ prepare: () => clinic.addVisit(clinic.owner, client) });

  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('falls back on the cache when the server is unavailable', async () => {
  const app = await openApp(clinic.owner);
  app.faults.script({ answer: 503, times: Infinity });

  await app.goTo('Clients');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

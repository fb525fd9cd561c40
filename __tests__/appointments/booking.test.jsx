import { screen, waitFor } from '@testing-library/react-native';
import {
  addClient,
  bodyOf,
  create,
  createClinic,
  createPractice,
  openApp,
  press,
  server,
} from '../support';
import {
  at,
  clinicWithVisit,
  findButton,
  openVisit,
  pick,
  queryButton,
  savedVisits,
} from '../support/visits';

function openForm(member, client, localTime) {
  return openApp(member, {
    route: 'AppointmentForm',
    params: { clientId: client.id, start: at(localTime) },
  });
}

const savedStarts = async clinic =>
  (await savedVisits(clinic)).map(({ start }) => start);

test('books the next free time with one tap on it', async () => {
  const clinic = await clinicWithVisit('2027-01-07 09:15');
  await openForm(clinic.owner, clinic.client, '2027-01-07 09:00');

  await press('10:15');
  await press('Book visit');
  await press('Not now');

  expect(await screen.findByText('10:15–11:05')).toBeOnTheScreen();
});

test('emails the client after booking, when asked to', async () => {
  const { owner, client } = await clinicWithVisit('2027-01-07 09:00');
  await openForm(owner, client, '2027-01-08 14:00');

  await press('Book visit');
  await press('Email the client');

  await waitFor(async () =>
    expect(await bodyOf(server.get('/dev/mail.json'))).toContainEqual(
      expect.objectContaining({
        to: client.email,
        text: expect.stringContaining('January 8, 2027, 14:00–14:50'),
      }),
    ),
  );
});

test('the front desk’s choice of client fills in their primary practitioner', async () => {
  const clinic = await createClinic();
  await addClient(await clinic.addMember('practitioner'));
  await openApp(await clinic.addMember('frontdesk'), {
    route: 'AppointmentForm',
  });

  await press(/^Client,/);
  await press(/^Maëlle Côté/);

  expect(await findButton('Practitioner, Priya Nair')).toBeOnTheScreen();
});

test('names the visit in the way, and books anyway when told to', async () => {
  const clinic = await clinicWithVisit('2027-01-07 10:00');
  await openForm(clinic.owner, clinic.client, '2027-01-07 10:30');

  await press('Book visit');
  await screen.findByText('Overlaps Maëlle Côté’s visit, 10:00–10:50.');
  await press('Book anyway');
  await screen.findByText('Visit booked');

  expect(await savedStarts(clinic)).toContain(at('2027-01-07 10:30'));
});

test('offers a practitioner no way past a holiday', async () => {
  const clinic = await createClinic();
  await create(clinic.owner, '/holidays', {
    date: '2027-02-15',
    label: 'Family Day',
  });
  const practitioner = await clinic.addMember('practitioner');
  await openForm(
    practitioner,
    await addClient(practitioner),
    '2027-02-15 10:00',
  );

  await press('Book visit');

  expect(
    await screen.findByText('Falls on a holiday: Family Day.'),
  ).toBeOnTheScreen();
  expect(queryButton('Book anyway')).toBeNull();
});

test('books a series without the date that clashes', async () => {
  const clinic = await clinicWithVisit('2027-01-14 10:30');
  await openForm(clinic.owner, clinic.client, '2027-01-07 10:00');

  await press(/^Repeat,/);
  await press('Every week');
  await press(/^Number of visits,/);
  await press('3 visits');
  await press('Book visit');
  await press('Skip these and book the other 2');
  await screen.findByText('Visits booked');

  expect(await savedStarts(clinic)).toEqual(
    ['2027-01-07 10:00', '2027-01-14 10:30', '2027-01-21 10:00'].map(at),
  );
});

test('opens the visit that a try with a lost reply had booked', async () => {
  const clinic = await clinicWithVisit('2027-01-07 09:15');
  const app = await openForm(clinic.owner, clinic.client, '2027-01-07 14:00');
  await screen.findByText('10:15');
  app.faults.script({
    method: 'POST',
    path: '/appointments',
    answer: 'lostReply',
  });
  await press('Book visit');
  await screen.findByText(/^You are offline/);
  await app.goOffline();
  await app.goOnline();

  await press('10:15');
  await press('Book visit');
  await press('Not now');

  expect(await screen.findByText('14:00–14:50')).toBeOnTheScreen();
});

test('books a past visit again, on its next weekday, in two taps', async () => {
  const clinic = await clinicWithVisit('2026-12-14 15:00');
  await openVisit(clinic);

  await press('Book again');
  await press('Book visit');
  await screen.findByText('Visit booked');

  expect(await savedStarts(clinic)).toContain(at('2027-01-11 15:00'));
});

test('refuses a time that the clocks skip', async () => {
  const { owner } = await createClinic();
  await openForm(owner, await addClient(owner), '2027-03-14 01:00');

  await pick(/^Start time,/, '02:30');
  await press('Book visit');

  expect(await screen.findByText(/clocks go forward/)).toBeOnTheScreen();
});

test('a booking whose reply was lost is saved once on retry', async () => {
  const clinic = await createClinic();
  const app = await openForm(
    clinic.owner,
    await addClient(clinic.owner),
    '2027-01-07 10:00',
  );
  app.faults.script({
    method: 'POST',
    path: '/appointments',
    answer: 'lostReply',
    times: 1,
  });

  await press('Book visit');
  await waitFor(() =>
    expect(app.services.connection.state.get().online).toBe(false),
  );
  await app.goOffline();
  await app.goOnline();
  await press('Book visit');
  await screen.findByText('Visit booked');

  expect(await savedVisits(clinic)).toHaveLength(1);
});

test('an empty practice is led to add a service', async () => {
  const owner = await (await createPractice()).addMember('owner');
  await openApp(owner, { route: 'AppointmentForm' });

  expect(await findButton('Add a service')).toBeOnTheScreen();
});

test('a practice with only a service is led to add a location', async () => {
  const owner = await (await createPractice()).addMember('owner');
  await create(owner, '/services', {
    name: 'Counselling',
    durationMin: 50,
    price: '160.00',
  });
  await openApp(owner, { route: 'AppointmentForm' });

  expect(await findButton('Add a location')).toBeOnTheScreen();
});

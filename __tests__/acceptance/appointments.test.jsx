import { screen } from '@testing-library/react-native';
import { createClinic, openApp, press, type } from '../support';
import {
  clinicWithVisit,
  findButton,
  openVisit,
  pick,
  queryButton,
} from '../support/visits';

test('a new client booked for tomorrow at 10:00 shows 10:00–10:50, booked, and is on Home tomorrow', async () => {
  const clinic = await createClinic();
  const app = await openApp(clinic.owner, { route: 'AppointmentForm' });

  await press(/^Client,/);
  await press('New client');
  await type('First name', 'Maëlle');
  await type('Last name', 'Côté');
  await press('Save client');
  await pick(/^Date,/, '2027-01-07');
  await pick(/^Start time,/, '10:00');
  await press('Book visit');
  await press('Done');

  expect(await screen.findByText('10:00–10:50')).toBeOnTheScreen();
  expect(screen.getByText('Booked')).toBeOnTheScreen();

  await app.goTo('Home');
  await app.stepAway(22 * 60);

  expect(
    await findButton(/^Maëlle Côté, Thursday January 7, 10:00 to 10:50/),
  ).toBeOnTheScreen();
});

test('a visit is confirmed, then cancelled as "Sick", and Complete is no longer offered', async () => {
  await openVisit(await clinicWithVisit('2027-01-06 10:00'));

  await press('Confirm');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(queryButton('Complete')).toBeOnTheScreen();

  await press('Cancel');
  await type('Reason', 'Sick');
  await press('Cancel visit');
  await press('Not now');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Sick')).toBeOnTheScreen();
  expect(queryButton('Complete')).toBeNull();
});

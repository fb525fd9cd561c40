import { screen } from '@testing-library/react-native';
import {
  addClient,
  create,
  createClinic,
  createPractice,
  openApp,
  press,
  type,
} from '../support';
import { pick } from '../support/visits';

test('leads a new practice to its first service', async () => {
  const owner = await (await createPractice()).addMember('owner');
  await openApp(owner, { route: 'Services' });

  await press('Add service');
  await type('Name', 'Massage');
  await type('Length', '45');
  await type('Price', '90,5');
  await press('Save service');

  expect(await screen.findByText('45 min · $90.50')).toBeOnTheScreen();
});

test('puts a tax on a service', async () => {
  const { owner } = await createClinic();
  await create(owner, '/tax-rates', { name: 'HST', percent: '13' });
  await openApp(owner, { route: 'Services' });

  await press('Physiotherapy');
  await press('Tax, No tax');
  await press('HST 13%');
  await press('Save service');

  expect(await screen.findByText('50 min · $100.00 + HST')).toBeOnTheScreen();
});

test('lists a removed service that has visits as retired', async () => {
  const { owner, addVisit } = await createClinic();
  await addVisit(owner, await addClient(owner));
  await openApp(owner, { route: 'Services' });

  await press('Physiotherapy');
  await press('Remove service');
  await press('Remove');

  expect(
    await screen.findByRole('heading', { name: 'Retired' }),
  ).toBeOnTheScreen();
});

test('adds a video location', async () => {
  const { owner } = await createClinic();
  await openApp(owner, { route: 'Locations' });

  await press('Add location');
  await type('Name', 'Online');
  await press('Video visits');
  await press('Save location');

  expect(
    await screen.findByRole('button', { name: 'Online' }),
  ).toHaveTextContent(/Video visits/);
});

test('adds a tax rate with three decimals', async () => {
  const { owner } = await createClinic();
  await openApp(owner, { route: 'TaxRates' });

  await press('Add tax rate');
  await type('Name', 'QST');
  await type('Rate', '9.975');
  await press('Save tax rate');

  expect(
    await screen.findByRole('button', { name: 'QST, 9.975%' }),
  ).toBeOnTheScreen();
});

test('lists the visits that a new holiday falls on', async () => {
  const { owner, addVisit } = await createClinic();
  await addVisit(owner, await addClient(owner), {
    start: '2027-02-15T15:00:00.000Z',
  });
  await openApp(owner, { route: 'Holidays' });

  await press('Add holiday');
  await pick(/^Date,/, '2027-02-15');

  expect(
    await screen.findByText('1 visit falls on this holiday'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Maëlle Côté')).toBeOnTheScreen();
});

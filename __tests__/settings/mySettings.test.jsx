import { screen } from '@testing-library/react-native';
import { create, createClinic, openApp, press, type } from '../support';
import { afterThisTest } from '../support/cleanUp';
import { pick } from '../support/visits';

async function openWithMondayMorning() {
  const member = await (await createClinic()).addMember('practitioner');
  await create(member, '/availability/hours', {
    weekdays: [1],
    start: '09:00',
    end: '12:00',
  });
  return { member, app: await openApp(member, { route: 'Availability' }) };
}

test('shows the professional details that were saved', async () => {
  await openApp((await createClinic()).owner, { route: 'Settings' });

  await press('Professional details');
  await type('Professional title', 'Physiotherapist');
  await type('Registration number', 'PT-1042');
  await press('Save details');

  expect(await screen.findByText('Physiotherapist PT-1042')).toBeOnTheScreen();
});

test('forgets professional details that were discarded', async () => {
  await openApp((await createClinic()).owner, { route: 'Settings' });
  await press('Professional details');
  await type('Professional title', 'Student');

  await press('Close');
  await press('Discard');
  await press('Professional details');

  expect(await screen.findByLabelText('Professional title')).toHaveDisplayValue(
    '',
  );
});

test('adds a second span to a day, at a location', async () => {
  await openWithMondayMorning();

  await press('Add hours on Monday');
  await pick(/^From,/, '13:00');
  await pick(/^Until,/, '17:30');
  await press(/^Location,/);
  await press('Queen Street');
  await press('Save hours');

  expect(
    await screen.findByRole('button', {
      name: 'Monday, 13:00 to 17:30, Queen Street',
    }),
  ).toBeOnTheScreen();
});

test('says which hours a new span overlaps', async () => {
  await openWithMondayMorning();

  await press('Add hours on Tuesday');
  await press('Mon', 'checkbox');
  await press('Save hours');

  expect(
    await screen.findByText('These hours overlap 09:00–12:00 on Monday.'),
  ).toBeOnTheScreen();
});

test('removes a span', async () => {
  await openWithMondayMorning();

  await press(/^Monday, 09:00/);
  await press('Remove these hours');

  expect(await screen.findByText('No weekly hours yet')).toBeOnTheScreen();
});

test('lists a vacation as one exception', async () => {
  await openWithMondayMorning();

  await press('Add exception');
  await pick(/^First day,/, '2027-03-15');
  await pick(/^Last day,/, '2027-03-19');
  await press('Save exception');

  expect(await screen.findByText('Mar 15 – Mar 19, 2027')).toBeOnTheScreen();
});

test('adds extra hours on one date', async () => {
  const { member } = await openWithMondayMorning();

  await press('Add exception');
  await press('Extra hours');
  await pick(/^First day,/, '2027-02-11');
  await press('Save exception');
  await screen.findByText('Exception saved');

  expect((await member.get('/availability')).body.exceptions).toMatchObject([
    { date: '2027-02-11', available: true, start: '17:00', end: '19:00' },
  ]);
});

test('removes an exception', async () => {
  const { owner } = await createClinic();
  await create(owner, '/availability/exceptions', {
    date: '2027-02-11',
    available: false,
  });
  await openApp(owner, { route: 'Availability' });

  await press('Remove Thu, Feb 11, 2027');
  await press('Remove');

  expect(await screen.findByText('None coming up')).toBeOnTheScreen();
});

test('says whose clock the hours are on when the phone is abroad', async () => {
  const phoneZone = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(0);
  afterThisTest(() => phoneZone.mockRestore());

  await openWithMondayMorning();

  expect(await screen.findByText('Times are Toronto time')).toBeOnTheScreen();
});

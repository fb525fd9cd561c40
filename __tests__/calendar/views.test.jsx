import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { addClient, create, createClinic, openApp, press } from '../support';
import { at, clinicWithVisit, findButton, pick } from '../support/visits';

const openCalendar = member => openApp(member, { route: 'Calendar' });
const findVisit = () => screen.findByLabelText(/^Maëlle Côté/);

test('opens on today, with a line for now', async () => {
  await openCalendar((await clinicWithVisit('2027-01-06 11:00')).owner);

  expect(await findVisit()).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Now, 10:2/)).toBeOnTheScreen();
});

test('a swipe to the left shows the next day', async () => {
  await openCalendar((await clinicWithVisit('2027-01-07 11:00')).owner);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { translationX: -120, velocityX: -300 },
    ]),
  );

  expect(await findVisit()).toBeOnTheScreen();
});

test('draws no cancelled visit on the day', async () => {
  const clinic = await clinicWithVisit('2027-01-06 11:00');
  const { owner, client, visit, addVisit } = clinic;
  await addVisit(owner, client, { start: at('2027-01-06 14:00') });
  await clinic.platform.post(`/appointments/${visit.id}/cancel`, {});

  await openCalendar(owner);

  expect(await findVisit()).toHaveAccessibleName(/14:00 to 14:50/);
});

test('the week reaches to Sunday', async () => {
  await openCalendar((await clinicWithVisit('2027-01-10 11:00')).owner);

  await press('Week');

  expect(await findVisit()).toBeOnTheScreen();
});

test('a day of the week opens from its heading', async () => {
  await openCalendar((await createClinic()).owner);
  await press('Week');

  await press('Friday, January 8');

  expect(screen.getByText('Fri, Jan 8, 2027')).toBeOnTheScreen();
});

test('the agenda lists visits under their day', async () => {
  await openCalendar((await clinicWithVisit('2027-01-12 11:00')).owner);

  await press('Agenda');

  expect(await findVisit()).toBeOnTheScreen();
  expect(screen.getByText('Tuesday, Jan 12')).toBeOnTheScreen();
});

test('jumps to a date beyond the cached months', async () => {
  await openCalendar((await clinicWithVisit('2027-12-01 11:00')).owner);

  await pick(/go to a date$/, '2027-12-01');

  expect(await findVisit()).toBeOnTheScreen();
});

test('Today comes back from another day', async () => {
  await openCalendar((await createClinic()).owner);
  await press('Previous day');

  await press('Today');

  expect(screen.getByText('Wed, Jan 6, 2027')).toBeOnTheScreen();
});

test('a tap on an empty slot starts a booking at that time', async () => {
  await openCalendar((await createClinic()).owner);

  await press(/^Book Wednesday January 6, 14:30/);

  expect(await findButton('Start time, 14:30')).toBeOnTheScreen();
});

test('a holiday is named, and its day is time off', async () => {
  const { owner } = await createClinic();
  await create(owner, '/holidays', { date: '2027-01-06', label: 'Snow day' });
  await openCalendar(owner);

  expect(await screen.findByText('Wed 6: Snow day')).toBeOnTheScreen();
  expect(screen.getByLabelText(/14:30.*time off$/)).toBeOnTheScreen();
});

test('time outside a practitioner’s hours is time off', async () => {
  const { owner } = await createClinic();
  await create(owner, '/availability/hours', {
    weekdays: [3],
    start: '09:00',
    end: '17:00',
  });
  await openCalendar(owner);

  expect(await screen.findByLabelText(/17:00.*time off$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/16:30.*time off$/)).toBeNull();
});

test('the front desk filters by practitioner', async () => {
  const clinic = await clinicWithVisit('2027-01-06 11:00');
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(practitioner, { firstName: 'Tariq' });
  await clinic.addVisit(practitioner, client, {
    start: at('2027-01-06 11:00'),
  });
  await openCalendar(await clinic.addMember('frontdesk'));
  await findVisit();

  await press('Practitioner, Everyone');
  await press('Priya Nair');

  expect(await screen.findByLabelText(/^Tariq/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^Maëlle/)).toBeNull());
});

test('a day turns to the practitioners who do not fit on it', async () => {
  const clinic = await createClinic();
  await Promise.all(
    ['Ada', 'Bo', 'Cy', 'Di'].map(name =>
      clinic.addMember('practitioner', { name }),
    ),
  );
  await openCalendar(clinic.owner);

  await press('More practitioners, page 1 of 2');

  expect(screen.getAllByLabelText(/^Book .* 14:30/)).toHaveLength(1);
});

test('shows the day 30 days back from the cache while offline', async () => {
  const app = await openCalendar(
    (await clinicWithVisit('2026-12-07 11:00')).owner,
  );
  await app.goOffline();

  await pick(/go to a date$/, '2026-12-07');

  expect(await findVisit()).toBeOnTheScreen();
});

test('shows next week from the cache while offline', async () => {
  const app = await openCalendar(
    (await clinicWithVisit('2027-01-13 11:00')).owner,
  );
  await app.goOffline();

  await press('Week');
  await press('Next week');

  expect(await findVisit()).toBeOnTheScreen();
});

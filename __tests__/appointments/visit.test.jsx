import { screen, waitFor } from '@testing-library/react-native';
import { addSignedNote } from '../../dev/testing/notes';
import { addClient, createClinic, openApp, press } from '../support';
import {
  clinicWithVisit,
  findButton,
  openVisit,
  pick,
  queryButton,
  savedVisits,
} from '../support/visits';

test('completes the visit under way from its card on Home', async () => {
  const clinic = await clinicWithVisit('2027-01-06 10:00');
  await openApp(clinic.owner);

  await press('Complete');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('leads on to the invoice once a completed visit’s note is signed', async () => {
  const clinic = await clinicWithVisit('2027-01-06 09:00');
  const { owner, client, visit } = clinic;
  await addSignedNote(owner, client, { appointmentId: visit.id });
  await openVisit(clinic);

  await press('Complete');

  // The main button comes last.
  await waitFor(() =>
    expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName(
      'Create invoice',
    ),
  );
});

test('does not offer Complete before the start', async () => {
  await openVisit(await clinicWithVisit('2027-01-06 11:00'));

  await findButton('Confirm');

  expect(queryButton('Complete')).toBeNull();
});

test('undoes a no-show when the client turns up late', async () => {
  await openVisit(await clinicWithVisit('2027-01-06 10:00'));

  await press('No-show');
  await press('Undo no-show');

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
});

test('reschedules without a gesture', async () => {
  await openVisit(await clinicWithVisit('2027-01-07 10:00'));

  await press('Reschedule');
  await pick(/^Start time,/, '14:30');
  await press('Save changes');
  await press('Not now');

  expect(await screen.findByText('14:30–15:20')).toBeOnTheScreen();
});

test('cancels this visit and the following ones', async () => {
  const clinic = await clinicWithVisit('2027-01-07 10:00', {
    repeat: { everyWeeks: 1, count: 3 },
  });
  const [, second] = await savedVisits(clinic);
  await openVisit({ ...clinic, visit: second });

  await press('Cancel');
  await press('This and the following');
  await press('Schedule conflict');
  await press('Cancel visit');
  await screen.findByText('Visits cancelled');

  expect((await savedVisits(clinic)).map(({ status }) => status)).toEqual([
    'booked',
    'cancelled',
    'cancelled',
  ]);
});

test('shows a cancellation from the client app as it happens', async () => {
  const clinic = await clinicWithVisit('2027-01-07 10:00');
  await openVisit(clinic);
  await screen.findByText('Booked');

  await clinic.platform.post(`/appointments/${clinic.visit.id}/cancel`, {});

  expect(
    await screen.findByText('By the client, in their app'),
  ).toBeOnTheScreen();
});

test('offers a practitioner no changes to a colleague’s visit', async () => {
  const clinic = await createClinic();
  const practitioner = await clinic.addMember('practitioner');
  const visit = await clinic.addVisit(
    clinic.owner,
    await addClient(practitioner),
  );
  await openVisit({ visit }, practitioner);

  await screen.findByText('Booked');

  expect(queryButton(/^(Confirm|Complete|Reschedule|Cancel)$/)).toBeNull();
});

test('turns a visit’s actions off while offline', async () => {
  const app = await openVisit(await clinicWithVisit('2027-01-07 10:00'));

  await app.goOffline();

  expect(await findButton('Confirm')).toBeDisabled();
  expect(queryButton('Cancel')).toBeDisabled();
});

test('a client’s record lists a past visit under History', async () => {
  const { owner, client } = await clinicWithVisit('2026-12-14 15:00');
  await openApp(owner, { route: 'Client', params: { clientId: client.id } });
  await screen.findByText('No upcoming visits');

  await press('History');

  expect(await screen.findByText('Mon, Dec 14, 2026')).toBeOnTheScreen();
});

test('shows a visit’s own length in its form after its service was shortened', async () => {
  const clinic = await clinicWithVisit('2027-01-07 10:00');
  await clinic.owner.patch(`/services/${clinic.service.id}`, {
    version: 1,
    durationMin: 30,
  });
  await openVisit(clinic);

  await press('Reschedule');

  expect(await screen.findByText(/^50 min · Ends at 10:50/)).toBeOnTheScreen();
});

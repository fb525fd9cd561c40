import { act, screen } from '@testing-library/react-native';
import { createClientWithApp } from '../../dev/testing/notifications';
import { apiUrl, createClinic, openApp, press, type } from '../support';
import { startCall } from '../video/support';

const visitScreen = () => screen.findByRole('button', { name: 'Reschedule' });

async function receiveBooking(app, { book, id: practiceId }) {
  const visit = await book();
  app.device.pushService.emit({
    event: 'booking_new',
    refId: visit.id,
    practiceId,
  });
  return app.device.notifications.shown[0];
}

test('opens the visit of a tapped notification', async () => {
  const scene = await createClientWithApp(apiUrl);
  const app = await openApp(scene.practitioner);
  const notification = await receiveBooking(app, scene);
  await act(async () => app.device.notifications.tap(notification));
  expect(await visitScreen()).toBeOnTheScreen();
});

test('opens it from a cold start, but only after unlocking', async () => {
  const scene = await createClientWithApp(apiUrl);
  const app = await openApp(scene.practitioner);
  const notification = await receiveBooking(app, scene);

  await app.restart({
    prepare(device) {
      device.unlock.answerNext('failed');
      device.notifications.tap(notification);
    },
  });
  await screen.findByText(/4 tries left/);
  expect(
    screen.queryByText('Reschedule', { includeHiddenElements: true }),
  ).toBeNull();

  await press('Unlock');
  expect(await visitScreen()).toBeOnTheScreen();
});

test('switches to the practice that the notification is from', async () => {
  const { owner } = await createClinic();
  const elsewhere = await createClientWithApp(apiUrl, { email: owner.email });
  const app = await openApp(owner);
  const notification = await receiveBooking(app, elsewhere);
  await act(async () => app.device.notifications.tap(notification));
  expect(await visitScreen()).toBeOnTheScreen();
});

test('does not hang up a call for a notification from another practice', async () => {
  const { app, member } = await startCall();
  const elsewhere = await createClientWithApp(apiUrl, { email: member.email });
  await act(() => app.services.session.reloadProfile());
  const notification = await receiveBooking(app, elsewhere);

  await act(async () => app.device.notifications.tap(notification));

  await screen.findByText(/^That is for another practice/);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('does not lose a form to a notification from another practice', async () => {
  const { owner } = await createClinic();
  const elsewhere = await createClientWithApp(apiUrl, { email: owner.email });
  const app = await openApp(owner, { route: 'ClientForm' });
  await type('First name', 'Imogen');
  const notification = await receiveBooking(app, elsewhere);

  await act(async () => app.device.notifications.tap(notification));

  await screen.findByText(/^That is for another practice/);
  expect(screen.getByDisplayValue('Imogen')).toBeOnTheScreen();
});

test('clears the tray at sign-out', async () => {
  const scene = await createClientWithApp(apiUrl);
  const app = await openApp(scene.practitioner);
  await receiveBooking(app, scene);
  await act(() => app.services.session.signOut({ voluntary: true }));
  expect(app.device.notifications.shown).toEqual([]);
});

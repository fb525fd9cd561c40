import { screen, waitFor } from '@testing-library/react-native';
import { createClinic, openApp, press, type } from '../support';

async function openSettings(prepare) {
  const { owner } = await createClinic();
  const app = await openApp(owner, { route: 'NotificationSettings', prepare });
  const stored = async () =>
    (await owner.get('/notification-preferences')).body;
  return { app, stored };
}

test('saves one switch and leaves the others', async () => {
  const { stored } = await openSettings();
  await press('New bookings: Email');
  await waitFor(async () =>
    expect((await stored()).events[0]).toEqual({
      event: 'booking_new',
      push: true,
      email: false,
      sms: false,
    }),
  );
});

test('moves a switch back when saving fails', async () => {
  const { app } = await openSettings();
  app.faults.script({
    method: 'PATCH',
    path: '/notification-preferences',
    answer: 500,
  });
  await press('New bookings: Email');
  await screen.findByText(/Something went wrong/);
  expect(
    screen.getByRole('switch', { name: 'New bookings: Email' }),
  ).toBeChecked();
});

test('saves a number for texts as its digits', async () => {
  const { stored } = await openSettings();
  await press(/Number for texts/);
  await type('Mobile number', '+1 (416) 555-0142');
  await press('Save number');
  await screen.findByText('+14165550142');
  expect((await stored()).phone).toBe('+14165550142');
});

test('explains when the phone does not allow notifications', async () => {
  await openSettings(device => device.notifications.setAllowed(false));
  expect(
    await screen.findByText('Notifications are off on this phone'),
  ).toBeOnTheScreen();
});

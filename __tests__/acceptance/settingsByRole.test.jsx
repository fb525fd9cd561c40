import { screen } from '@testing-library/react-native';
import { createPractice, openApp, press } from '../support';

async function openSettingsAs(role) {
  const member = await (await createPractice()).addMember(role);
  await openApp(member, { route: 'Settings' });
  await screen.findByText('My settings');
}

test('hides Practice settings from a practitioner', async () => {
  await openSettingsAs('practitioner');

  expect(screen.queryByText('Practice settings')).toBeNull();
});

test('lets a practitioner edit My settings', async () => {
  await openSettingsAs('practitioner');

  await press('Availability');
  await press('Set weekly hours');
  await press('Save hours');

  expect(await screen.findAllByText('09:00–17:00')).toHaveLength(5);
});

test('shows Practice settings to an admin', async () => {
  await openSettingsAs('admin');

  expect(screen.getByText('Practice settings')).toBeOnTheScreen();
});

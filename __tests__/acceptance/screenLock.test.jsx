import { screen } from '@testing-library/react-native';
import { launchApp } from '../support';

test('blocks sign-in on a phone with no screen lock', async () => {
  await launchApp({ prepare: device => device.unlock.setScreenLock(false) });

  expect(
    await screen.findByText('Set a screen lock to continue'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /sign/i })).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createClinic, launchApp, press } from '../support';

async function signOnAs(person) {
  const app = await launchApp();
  app.device.browser.actAs(person);
  await press('Use single sign-on');
}

test('signs in through the provider', async () => {
  const { owner } = await createClinic();
  await signOnAs({ email: owner.email, isVerified: true });
  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});

test('says when no account uses the provider’s email', async () => {
  await signOnAs({ email: 'stranger@example.com', isVerified: true });
  expect(
    await screen.findByText(/^No Chicory account uses that email/),
  ).toBeOnTheScreen();
});

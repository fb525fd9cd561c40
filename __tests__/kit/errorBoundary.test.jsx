import { screen } from '@testing-library/react-native';
import { createClinic, openApp, press } from '../support';

async function openBrokenScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openApp((await createClinic()).owner);
  // This screen cannot be drawn without its parameters.
  await app.goTo('Member');
  await screen.findByText('Something went wrong');
  return app;
}

test('reports a screen that fails to draw', async () => {
  const app = await openBrokenScreen();

  expect(app.device.crashReporter.reports).toMatchObject([
    { code: 'render_failed' },
  ]);
});

test('leads back to Home after a screen fails to draw', async () => {
  await openBrokenScreen();

  await press('Back to Home');

  expect(
    await screen.findByRole('tab', { name: 'Home', selected: true }),
  ).toBeOnTheScreen();
});

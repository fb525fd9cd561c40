import { test } from './fixtures.js';

test('notifications', async ({ app }) => {
  await app.signIn('physio');
  await app.openTab('Settings');
  await app.press(/^Notifications/);
  await app.snap('notifications-settings');
  await app.press(/^Number for texts/);
  await app.snap('notifications-number');
});

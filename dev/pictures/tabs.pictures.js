import { test } from './fixtures.js';

test('tabs', async ({ app }) => {
  await app.open();
  await app.snap('tabs-sign-in');
  await app.signIn('owner');
  await app.openTab('Calendar');
  await app.snap('tabs-calendar');
});

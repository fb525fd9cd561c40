import { test } from './fixtures.js';

// Every list draws these states alike. Activity is never cached, so it shows them all.
test('a list that is loading, has failed, or is offline', async ({
  app,
  page,
}) => {
  const held = new Promise(hold => page.route(/\/activity/, hold));
  await app.signIn('admin');
  await app.press('Activity');
  await app.snap('state-loading', { loading: true });

  await (await held).fulfill({ status: 500 });
  await app.snap('state-failed');

  await page.unroute(/\/activity/);
  await page.evaluate(() => window.device.network.setConnected(false));
  await app.press('Try again');
  await app.snap('state-offline');
  await app.openTab('Calendar');
  await app.snap('state-offline-calendar');
});

import { expect } from '@playwright/test';
import { DEMO_LOGINS } from '../demo/people.js';
import { PASSWORD } from '../secrets.js';
import { test } from './fixtures.js';

test('signing in', async ({ app, page }) => {
  const password = page.getByLabel('Password', { exact: true });
  await app.open();
  await password.waitFor();
  await app.snap('sign-in');

  await page.getByLabel('Email').fill(DEMO_LOGINS.counsellor.email);
  await password.fill(`${PASSWORD}!`);
  await app.press('Sign in');
  await page.getByText(/email or password/i).waitFor();
  await app.snap('sign-in-refused');

  await password.fill(PASSWORD);
  await app.press('Sign in');
  await page.getByText('Choose a practice').waitFor();
  await app.snap('practice-picker');
});

test('the lock', async ({ app, page }) => {
  await app.signIn('physio');
  await app.openTab('Home');
  await page.evaluate(() => {
    window.device.unlock.answerAll('failed');
    window.device.appState.stepAway();
  });
  await page.getByText(/4 tries left/).waitFor();
  await app.snap('lock');

  await page.evaluate(() => {
    window.device.unlock.setScreenLock(false);
    window.device.appState.stepAway();
  });
  await app.snap('no-screen-lock');
});

test('offline', async ({ app, page }) => {
  await app.signIn('physio');
  await expect
    .poll(() =>
      page.evaluate(() => window.device.files.list('/documents/cache')),
    )
    .toContainEqual(expect.stringContaining('syncedAt'));
  await page.evaluate(() => window.device.network.setConnected(false));
  await page.getByText(/Last synced/).waitFor();
  await app.snap('home-offline');
});

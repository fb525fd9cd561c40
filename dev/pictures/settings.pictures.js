import { expect } from '@playwright/test';
import { createPractice } from '../testing/practice.js';
import { create } from '../testing/records.js';
import { latestInviteLink } from '../testing/team.js';
import { snapPage, test } from './fixtures.js';

test('my settings', async ({ app, page }) => {
  await app.signIn('physio');
  await app.openTab('Settings');
  await app.snap('settings-01-mine');
  await app.press('Professional details');
  await app.snap('settings-02-details');
  await app.press('Close');

  await app.press('Availability');
  await app.snap('settings-03-availability');
  await app.press('Add hours on Saturday');
  await app.snap('settings-04-hours');
  await app.press('Close');
  await app.press('Add exception');
  await app.press('Extra hours');
  await app.snap('settings-05-exception');
  await app.press('Close');
  await app.snap('settings-06-discard');
  await app.press('Discard');
  await page.getByText('Extra hours ·').scrollIntoViewIfNeeded();
  await app.snap('settings-07-exceptions');
});

test('practice settings', async ({ app }) => {
  await app.signIn('owner');
  await app.openTab('Settings');
  await app.snap('settings-08-owner');

  await app.press('Services');
  await app.snap('settings-09-services');
  await app.press('Massage therapy');
  await app.snap('settings-10-service');
  await app.press('Back');
  await app.press('Add service');
  await app.press('Save service');
  await app.snap('settings-11-service-errors');
  await app.press('Back');
  await app.press('Back');

  await app.press('Locations');
  await app.snap('settings-12-locations');
  await app.press('Riverside clinic');
  await app.snap('settings-13-location');
  await app.press('Back');
  await app.press('Back');

  await app.press('Holidays');
  await app.snap('settings-14-holidays');
  await app.press('Add holiday');
  await app.press(/^Date/);
  await app.type('Date picker', '2027-01-08');
  await app.press('Done');
  await app.snap('settings-15-holiday');
  await app.press('Back');
  await app.press('Discard');
  await app.press('Back');

  await app.press('Tax rates');
  await app.press(/^HST/);
  await app.snap('settings-16-tax-rate');
  await app.press('Save tax rate');
  await app.snap('settings-17-tax-rates');
});

test('team', async ({ app, demo }) => {
  await create(demo.members.owner, '/members', {
    email: 'amelie.fortin-macdonald@example.com',
    role: 'practitioner',
  });
  await app.signIn('owner');
  await app.openTab('Settings');
  await app.press('Team');
  await app.snap('settings-18-team');
  await app.press('Invite');
  await app.snap('settings-19-invite');
  await app.press('Close');

  await app.press('Priya Raman');
  await app.snap('settings-20-member');
  await app.press(/^Role/);
  await app.snap('settings-21-role');
  await app.press('Close');
  await app.press('Deactivate');
  await app.snap('settings-22-deactivate');
});

test('a new practice', async ({ app, demo, page }) => {
  const practice = await createPractice(demo.api.url);
  await app.signIn(
    await practice.addMember('owner', {
      name: 'Maximiliana Oyelaran-Vandenberghe',
    }),
  );
  await app.openTab('Settings');
  await app.press('Services');
  await app.snap('settings-23-no-services');
  await app.press('Back');
  await app.press('Availability');
  await app.snap('settings-24-no-hours');
  await app.press('Back');
  await page.evaluate(() => window.device.network.setConnected(false));
  await app.snap('settings-25-offline');
});

test('the invitation page', async ({ demo, page }) => {
  const email = 'noor@example.com';
  await create(demo.members.owner, '/members', { email, role: 'frontdesk' });
  await expect.poll(() => latestInviteLink(demo.api, email)).toBeDefined();
  await page.goto(await latestInviteLink(demo.api, email));
  await snapPage(page, 'settings-26-invitation');
  await page.goto(`${demo.api.url}/invitation/used-up`);
  await snapPage(page, 'settings-27-invitation-closed');
});

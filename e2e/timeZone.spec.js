import { expect } from '@playwright/test';
import { test } from '../dev/testing/previewTest.js';
import { addClient, createClinic } from '../dev/testing/records.js';

test.use({ timezoneId: 'Europe/Lisbon' });

test('a phone in Lisbon shows a visit on the practice’s clock, and says so', async ({
  app,
  demo,
  page,
}) => {
  const { owner, addVisit } = await createClinic(demo.api.url);
  await addVisit(owner, await addClient(owner), {
    start: '2027-07-07T01:30:00Z',
  });

  await app.signIn(owner);
  await app.openTab('Clients');
  await app.press(/^Maëlle Côté/);
  await app.press(/July 6, 21:30/);

  await expect(page.getByText('Tuesday, July 6, 2027')).toBeVisible();
  await expect(page.getByText('21:30–22:20').last()).toBeVisible();
  await expect(page.getByText('Times are Toronto time').last()).toBeVisible();
});

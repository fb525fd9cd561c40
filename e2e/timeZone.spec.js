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

for (const timezoneId of ['America/Vancouver', 'Pacific/Auckland']) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('keeps a birth date when it saves the client', async ({
      app,
      demo,
      page,
    }) => {
      const { owner } = await createClinic(demo.api.url);
      await addClient(owner, { dob: '1990-01-01' });
      await app.signIn(owner);
      await app.openTab('Clients');
      await app.press(/^Maëlle Côté/);

      await app.press('Edit');
      await app.type('Last name', 'Roy');
      await app.press('Save client');

      await expect(page.getByText('Maëlle Roy').last()).toBeVisible();
      await expect(page.getByText(/^Jan 1, 1990 · age/)).toBeVisible();
    });
  });
}

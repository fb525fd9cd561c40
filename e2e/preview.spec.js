import { expect } from '@playwright/test';
import { test } from '../dev/testing/previewTest.js';

test('the preview opens and signs in to the demo practice', async ({
  app,
  page,
}) => {
  await app.signIn('physio');

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

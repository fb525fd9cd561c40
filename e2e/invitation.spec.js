import { expect, test } from '@playwright/test';
import { PASSWORD } from '../dev/secrets.js';
import findAccessProblems from '../dev/testing/findAccessProblems.js';
import { createPractice } from '../dev/testing/practice.js';
import { invite } from '../dev/testing/team.js';
import { startTestApi } from '../dev/testing/testApi.js';

let api;

test.beforeAll(async () => {
  api = await startTestApi();
});

test.afterAll(() => api.close());

test.beforeEach(async ({ page }) => {
  const owner = await (await createPractice(api.url)).addMember('owner');
  await page.goto((await invite(api, owner)).link);
});

async function join(page, passwordAgain = PASSWORD) {
  await page.getByLabel('Your full name').fill('Noor "Nuri" Haddad');
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await page.getByLabel('Type it again').fill(passwordAgain);
  await page.getByRole('button', { name: 'Join the practice' }).click();
}

test('welcomes a new person who has set a password', async ({ page }) => {
  await join(page);

  await expect(page.getByRole('heading')).toHaveText(
    'Welcome to Birchwood Clinic',
  );
});

test('keeps the name when the passwords differ', async ({ page }) => {
  await join(page, `${PASSWORD}!`);

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByLabel('Your full name')).toHaveValue(
    'Noor "Nuri" Haddad',
  );
});

test('axe finds nothing on the form', async ({ page }) => {
  expect(await findAccessProblems(page)).toEqual([]);
});

test('axe finds nothing on the form with a mistake', async ({ page }) => {
  await join(page, `${PASSWORD}!`);
  await page.getByRole('alert').waitFor();

  expect(await findAccessProblems(page)).toEqual([]);
});

test('axe finds nothing on the page for a link that is not active', async ({
  page,
}) => {
  await page.goto(`${api.url}/invitation/used-up`);

  expect(await findAccessProblems(page)).toEqual([]);
});

import { expect } from '@playwright/test';
import findAccessProblems from '../../dev/testing/findAccessProblems.js';
import { reloadRoom } from '../../dev/testing/video.js';
import {
  heading,
  joinAsClient,
  startCall,
  test,
} from '../../dev/testing/callTest.js';

test('moves the meter with the microphone during the check', async ({
  page,
  session,
}) => {
  await page.goto(session.room.shareUrl);
  await page.waitForFunction(() => document.querySelector('meter').value > 0.1);
  await expect(page.getByLabel('Microphone level')).toBeVisible();
});

test('explains a blocked camera and microphone', async ({
  page,
  context,
  session,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto(session.room.shareUrl);
  await expect(heading(page, 'Allow your microphone')).toBeVisible();
});

test('offers sound only when just the camera is blocked', async ({
  page,
  context,
  session,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(['microphone']);
  await page.goto(session.room.shareUrl);
  await expect(page.getByText('You can join with sound only')).toBeVisible();
});

test('stops counting a client who closes the page', async ({
  page,
  session,
}) => {
  await joinAsClient(page, session.room.shareUrl);
  await expect
    .poll(() => reloadRoom(session))
    .toHaveProperty('waitingCount', 1);
  await page.close();
  await expect
    .poll(() => reloadRoom(session))
    .toHaveProperty('waitingCount', 0);
});

test('lets a client who left rejoin the call', async ({ page, session }) => {
  await startCall(page, session);
  await page.getByRole('button', { name: 'Leave the visit' }).click();
  await page.getByRole('button', { name: 'Rejoin' }).click();
  await page.getByRole('button', { name: 'Join the waiting room' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('holds a whole call with no error and nothing blocked by its policy', async ({
  page,
  session,
}) => {
  const complaints = [];
  page.on('pageerror', error => complaints.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && complaints.push(message.text()),
  );
  await startCall(page, session);
  expect(complaints).toEqual([]);
});

test('axe finds nothing in the camera check', async ({ page, session }) => {
  await page.goto(session.room.shareUrl);
  await expect(page.getByLabel('Your own picture')).toBeVisible();
  expect(await findAccessProblems(page)).toEqual([]);
});

test('axe finds nothing in the waiting room', async ({ page, session }) => {
  await joinAsClient(page, session.room.shareUrl);
  await expect(heading(page, 'You’re in the waiting room')).toBeVisible();
  expect(await findAccessProblems(page)).toEqual([]);
});

test('axe finds nothing during the call', async ({ page, session }) => {
  await startCall(page, session);
  expect(await findAccessProblems(page)).toEqual([]);
});

test('axe finds nothing on a closed link', async ({ page, api }) => {
  await page.goto(`${api.url}/join/unknown`);
  expect(await findAccessProblems(page)).toEqual([]);
});

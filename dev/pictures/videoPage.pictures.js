import { expect } from '@playwright/test';
import { heading, joinAsHost, test } from '../testing/callTest.js';
import { snapPage } from './fixtures.js';

test('the client’s video page', async ({ page, context, session }) => {
  const { member, room } = session;
  async function snap(name, title) {
    await expect(heading(page, title)).toBeAttached();
    await snapPage(page, `video-page-${name}`);
  }

  await page.goto(room.shareUrl);
  await snap('check', 'Your video visit');
  await page.getByRole('button', { name: 'Join the waiting room' }).click();
  await snap('waiting', 'You’re in the waiting room');
  const host = await joinAsHost(context, session);
  await host.admit();
  await snap('call', 'Your visit is under way');
  await page.getByRole('switch', { name: 'Camera' }).click();
  await host.page.close();
  await snap('host-away', 'Waiting for your practitioner');
  await member.post(`/video-rooms/${room.id}/end`);
  await snap('ended', 'Your visit has ended');
  await page.reload();
  await snap('closed', 'This link is no longer active');
});

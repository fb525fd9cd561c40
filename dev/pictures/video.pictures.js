import { expect } from '@playwright/test';
import { sitAsGuest } from '../testing/seats.js';
import { createQuickSession } from '../testing/video.js';
import { test } from './fixtures.js';

const DETAILS = {
  member: { scribeEnabled: true },
  client: {
    firstName: 'Ana Lucía',
    lastName: 'Reyes-Whitford de la Fuente',
    phone: '905.555.0142',
    emergencyContact: 'Tomás Reyes (brother), 647 555 0199',
    address: '48 Alder Crescent, Mississauga',
  },
};

async function openRooms(app, demo) {
  const session = await createQuickSession(demo.api.url, DETAILS);
  await app.signIn(session.member);
  await app.press(/Clients waiting/);
  return session;
}

test('a video visit', async ({ app, page, demo }) => {
  const { room } = await openRooms(app, demo);
  await app.snap('video-rooms');
  await app.press(/Ana Lucía/);
  await app.snap('video-camera-check');
  await app.press('Join visit');
  await expect(page.getByText('Nobody is waiting yet')).toBeVisible();
  await app.snap('video-empty-room');
  await sitAsGuest(room);
  await app.snap('video-waiting');
  await app.press('Admit');
  await app.press('Background blur');
  await app.snap('video-call');
  await app.press('Phone and emergency contact');
  await app.snap('video-contact');
  await app.press('Close');
  await page.evaluate(() =>
    window.device.video.provider.pretend({
      remoteCameraOn: false,
      remoteMicrophoneOn: false,
    }),
  );
  await app.press('Camera');
  await sitAsGuest(room);
  await app.snap('video-cameras-off');
  await app.press('Minimize the call');
  await app.snap('video-call-bar');
  await app.press(/Return to the call/);
  await app.press('End');
  await app.snap('video-end');
  await app.press('End visit');
  await app.snap('video-ended');
  await app.press('Done');
  await app.snap('video-rooms-empty');
  await app.press('Quick session');
  await app.press(/Ana Lucía/);
  await app.snap('video-quick-session');
});

test('a spoken summary after the visit', async ({ app, page, demo }) => {
  const { room } = await openRooms(app, demo);
  await app.press(/Ana Lucía/);
  await app.press('Join visit');
  await sitAsGuest(room);
  await app.press('Admit');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.press('End');
  await app.press('End visit');
  await app.press('Record a spoken summary');
  await app.press('Client consented verbally');
  await app.snap('video-summary-consent');

  await app.press('Start recording');
  await expect(page.getByText('Pause')).toBeVisible();
  await app.snap('video-summary-recording');
});

test('a denied camera', async ({ app, page, demo }) => {
  await openRooms(app, demo);
  await page.evaluate(() => {
    window.device.video.hardware.cameraAllowed = false;
  });
  await app.press(/Ana Lucía/);
  await app.snap('video-camera-denied');
});

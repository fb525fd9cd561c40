import { deskPhoto, handout } from '../demo/attachments.js';
import { createPractice } from '../testing/practice.js';
import { test } from './fixtures.js';
import { see, seePdf, setConnected } from './steps.js';

async function attach({ app, page }, source, { name, bytes }) {
  await page.evaluate(
    file =>
      window.device.attachments.pickNext([
        { ...file, bytes: Uint8Array.from(file.bytes) },
      ]),
    { name, bytes: [...bytes] },
  );
  await app.press('Attach');
  await app.press(source);
}

test('messages', async ({ app, page }) => {
  await app.signIn('owner');
  await app.openTab('Messages');
  await app.snap('messages-list');
  await app.press(/^Maëlle Côté, 2 unread/);
  await app.snap('messages-thread');
  await app.press('Open Photo');
  await app.snap('messages-photo');
  await app.press('Back');
  await app.press(/^Open Neck and shoulder/);
  await seePdf(page);
  await app.snap('messages-pdf');
  await app.press('Back');
  await app.press('Open client');
  await app.press('Messages');
  await app.snap('messages-client-tab');
});

test('writing a message', async ({ app, page }) => {
  await app.signIn('physio');
  await app.openTab('Messages');
  await app.press('New message');
  await app.type('Search clients', 'Isaac');
  await app.press(/^Isaac Whitecloud/);
  await app.snap('messages-new-thread');
  await app.press('Back');

  await app.press(/^Alexandria-Josephine.*four free spaces/);
  await page.evaluate(() => window.device.attachments.setCameraAllowed(false));
  await app.press('Attach');
  await app.snap('messages-attach');
  await app.press(/^Take a photo/);
  await app.snap('messages-camera-denied');
  await app.press('Close');

  const plan = await handout('Return to running after an ankle sprain', [
    'Walk',
  ]);
  await attach({ app, page }, /^Choose photos/, await deskPhoto());
  await attach({ app, page }, /^Choose a PDF/, plan);
  await app.type(
    'Message',
    'Here is the plan, and the desk set-up we talked about.',
  );
  await app.snap('messages-composing');

  await page.route('**/messages', route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 500 })
      : route.continue(),
  );
  await app.press('Send');
  await app.snap('messages-not-sent');
  await page.context().setOffline(true);
  await setConnected(page, false);
  await app.type('Message', 'Too long. '.repeat(502));
  await app.snap('messages-offline');
  await app.press('Back');
  await app.snap('messages-list-not-sent');
  await app.press(/^Grace Okonkwo, 1 unread/);
  await app.snap('messages-thread-offline');
});

test('an attachment that is slow, and then refused', async ({ app, page }) => {
  const { name, bytes } = await deskPhoto();
  const held = new Promise(hold =>
    page.route('**/media?*', hold, { times: 1 }),
  );
  await app.signIn('physio');
  await app.openTab('Messages');
  await app.press(/^Grace Okonkwo, /);
  await attach({ app, page }, /^Choose photos/, {
    name,
    bytes: bytes.subarray(0, 40),
  });
  const upload = await held;
  await app.snap('messages-uploading');

  await app.press('Send');
  await app.snap('messages-sending');

  await upload.continue();
  await see(page, 'This photo is damaged');
  await app.snap('messages-refused');

  await app.press('Edit');
  await app.snap('messages-refused-attachment');
});

test('no messages', async ({ app, demo }) => {
  const practice = await createPractice(demo.api.url);
  await app.signIn(await practice.addMember('owner'));
  await app.openTab('Messages');
  await app.snap('messages-empty');
  await app.press('Unread');
  await app.snap('messages-nothing-unread');
});

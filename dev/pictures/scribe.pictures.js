import { addClient, createClinic } from '../testing/records.js';
import { test } from './fixtures.js';
import { see, setConnected } from './steps.js';

async function openConsent(app, demo) {
  const clinic = await createClinic(demo.api.url);
  const member = await clinic.addMember('practitioner', {
    scribeEnabled: true,
  });
  const client = await addClient(member, {
    firstName: 'Ana Lucía',
    lastName: 'Reyes-Whitford de la Fuente',
  });
  const { time, today, api } = demo;
  const start = time.toInstant(today, time.timeOf(api.clock.now()));
  await clinic.addVisit(member, client, { start });
  await app.signIn(member);
  await app.press('Start scribe');
}

const setMicrophone = (page, changes) =>
  page.evaluate(
    next => Object.assign(window.device.audio.microphone, next),
    changes,
  );

const skipUntilLeft = (page, minutes) =>
  page.evaluate(
    seconds => window.device.audio.recorder().skipUntilLeft(seconds),
    minutes * 60,
  );

test('from consent to a checked draft', async ({ app, page, demo }) => {
  await openConsent(app, demo);
  await app.snap('scribe-consent');
  await app.press('Client consented verbally');
  await app.press('Start recording');
  await see(page, 'Pause');
  await skipUntilLeft(page, 78);
  await app.snap('scribe-recording');
  await app.press('Back');
  await app.snap('scribe-bar');
  await app.press(/Return to the recording/);
  await setMicrophone(page, { hears: 'nothing' });
  await skipUntilLeft(page, 76);
  await app.snap('scribe-dead-microphone');
  await setMicrophone(page, { hears: 'speech' });
  await app.snap('scribe-gap');
  await page.evaluate(() => window.device.audio.recorder().interrupt());
  await app.snap('scribe-interrupted');
  await app.press('Resume');
  await see(page, 'Pause');
  await skipUntilLeft(page, 4);
  await app.snap('scribe-near-limit');
  await skipUntilLeft(page, 0.02);
  await see(page, 'Recording reached its limit');
  await app.snap('scribe-limit');
  await page.route('**/media?*', route => route.abort());
  await setConnected(page, false);
  await app.press('Draft the note');
  await app.snap('scribe-offline');
  await app.press('Discard');
  await app.snap('scribe-discard');
  await app.press('Keep recording');
  await page.unrouteAll();
  await page.route('**/scribe-jobs/*', async route => {
    const response = await route.fetch();
    const midway = { state: 'drafting', stage: 'listening', progress: 40 };
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...midway },
    });
  });
  await setConnected(page, true);
  await see(page, 'The draft will wait');
  await app.snap('scribe-drafting');
});

test('the evidence for a draft', async ({ app, page, demo }) => {
  await openConsent(app, demo);
  await app.press('Client consented verbally');
  await app.press('Start recording');
  await app.press('Stop and draft');
  await see(page, 'Sources for');
  await app.snap('scribe-draft');
  await app.press(/Sources for .* in Plan/);
  await page.getByText('Discard draft').evaluate(end => end.scrollIntoView());
  await app.snap('scribe-statements');
  await app.press(/^Step-downs/);
  await app.snap('scribe-source');
  await app.press('Read the whole transcript');
  await app.snap('scribe-transcript');
  await app.press('Close');
  await app.press('Delete the recording');
  await app.snap('scribe-delete');
});

test('a recording that goes wrong', async ({ app, page, demo }) => {
  await openConsent(app, demo);
  await setMicrophone(page, { isAllowed: false });
  await app.press('Client consented verbally');
  await app.press('Start recording');
  await app.snap('scribe-denied');
  await setMicrophone(page, { isAllowed: true, isBusy: true });
  await app.press('Start recording');
  await app.snap('scribe-not-started');
  await setMicrophone(page, { isBusy: false, hears: 'noise' });
  await app.press('Resume');
  await see(page, '0:01');
  await page.reload();
  await see(page, 'Chicory closed while recording');
  await app.snap('scribe-recovered');
  await app.press('Stop and draft');
  await see(page, 'No draft was made');
  await app.snap('scribe-failed');
});

import { test } from './fixtures.js';

async function setUpPractice(app) {
  await app.press('Book a visit');
  await app.snap('first-day-02-no-service');
  await app.press('Add a service');
  await app.type('Name', 'Individual counselling');
  await app.type('Length', '50');
  await app.type('Price', '160');
  await app.press('Save service');
  await app.press('Add a location');
  await app.type('Name', 'Danforth office');
  await app.press('Save location');
}

async function bookFirstClient(app) {
  await app.press(/^Client,/);
  await app.snap('first-day-03-no-client');
  await app.press('Add client');
  await app.type('First name', 'Imogen');
  await app.type('Last name', 'Park');
  await app.press('Save client');
  await app.press(/^Start time,/);
  await app.press('Done');
  await app.snap('first-day-04-booking');
  await app.press('Book visit');
  await app.press('Done');
}

async function signFirstNote(app, page) {
  await app.press('Complete');
  await page.getByText('Visit completed').waitFor();
  await app.press('Write note');
  await app.press(/^SOAP note/);
  await app.type('Subjective', 'Sleeping badly since changing jobs.');
  await app.press('Done');
  await app.press('Sign');
  await page.getByText('Note signed').waitFor();
  await app.press('Back');
  await app.snap('first-day-05-signed');
}

async function takeFirstPayment(app) {
  await app.press('Create invoice');
  await app.press('Save invoice');
  await app.press('Record payment');
  await app.press('Cash');
  await app.press('Save payment');
  await app.press('Not now');
  await app.snap('first-day-06-paid');
}

test('a first day in an empty practice', async ({ app, page }) => {
  await app.signIn('counsellor');
  await app.press('Beaulieu Counselling');
  await page.getByText('No visits today').waitFor();
  await app.snap('first-day-01-home');
  await setUpPractice(app);
  await bookFirstClient(app);
  await signFirstNote(app, page);
  await takeFirstPayment(app);
});

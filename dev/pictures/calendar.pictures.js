import { createPractice } from '../testing/practice.js';
import { create } from '../testing/records.js';
import { test } from './fixtures.js';

const HOLD_MS = 500;

async function dragDown(page, name, distance) {
  const { x, y } = await page.getByRole('button', { name }).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(x + 20, y + 20 + distance, { steps: 8 });
  await page.mouse.up();
}

test('calendar', async ({ app, demo, page }) => {
  await create(demo.members.owner, '/holidays', {
    date: '2027-01-15',
    label: 'Team training day',
  });
  await app.signIn('frontdesk');
  await app.openTab('Calendar');
  await app.snap('calendar-day-team');
  await dragDown(page, /^Siobhán/, 96);
  await app.snap('calendar-move');
  await app.press('Move visit');
  await page.getByText('This time has a clash').waitFor();
  await app.snap('calendar-clash');
  await app.press('Go back');
  await app.press('Week');
  // Overlapping visits share a day's width. Its heading opens them at full size.
  await app.snap('calendar-week-team', { mayBeSmall: /\d\d to \d\d/ });
  await app.press('Agenda');
  await app.snap('calendar-agenda');
  await app.press(/^Practitioner,/);
  await app.snap('calendar-filter');
  await app.press('Priya Raman');
  await app.press('Day');
  await app.snap('calendar-day');
  await app.press('Week');
  await app.press('Next week');
  await app.snap('calendar-week');
  await app.press(/go to a date$/);
  await app.snap('calendar-jump');
});

test('appointments', async ({ app, page }) => {
  await app.signIn('physio');
  await app.openTab('Calendar');
  await app.press(/^Alexandria/);
  await app.snap('appointment');
  await app.press('Reschedule');
  await app.snap('appointment-edit');
  await app.press('Back');
  await app.press('Book again');
  await app.press(/^Repeat,/);
  await app.press('Every week');
  await page.getByLabel('Note to client').scrollIntoViewIfNeeded();
  await app.snap('appointment-repeat');
  await app.press('Book visit');
  await page.getByText(/^Clashes on/).waitFor();
  await app.snap('appointment-series-clashes');
  await app.press(/^Skip these/);
  await page.getByText('Visits booked').waitFor();
  await app.snap('appointment-notify');
  await app.press('Not now');
  await app.press('Cancel');
  await app.press('Sick');
  await app.snap('appointment-cancel');
  await app.press('Cancel visit');
  await app.press('Not now');
  await app.snap('appointment-cancelled');
  await app.press(/^Alexandria/);
  await app.snap('appointment-client-upcoming');
});

test('a new booking', async ({ app }) => {
  await app.signIn('owner');
  await app.snap('appointment-cards');
  await app.openTab('Calendar');
  await app.press(/^Siobhán/);
  await app.snap('appointment-under-way');
  await app.press('Back');
  await app.press('Book a visit');
  await app.snap('appointment-new');
  await app.press('Book visit');
  await app.snap('appointment-new-errors');
});

test('an empty practice’s calendar', async ({ app, demo }) => {
  const practice = await createPractice(demo.api.url);
  await app.signIn(await practice.addMember('owner'));
  await app.openTab('Calendar');
  await app.press('Agenda');
  await app.snap('calendar-empty');
});

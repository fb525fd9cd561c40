import { test } from './fixtures.js';

test('home', async ({ app }) => {
  await app.signIn('physio');
  await app.snap('home-today');
  await app.press(/^To Do/);
  await app.snap('home-tasks');
  await app.press('Add task');
  await app.press(/^Client,/);
  await app.snap('home-client-picker');
  await app.press('New client');
  await app.snap('home-client-picker-add');
  await app.press('Close');
  await app.press(/^Alexandria/);
  await app.type('Task', 'Ask about the new brace');
  await app.snap('home-task-form');
  await app.press('Save task');
  await app.press('Activity');
  await app.snap('home-activity');
});

test('home at the front desk', async ({ app }) => {
  await app.signIn('frontdesk');
  await app.snap('home-front-desk');
});

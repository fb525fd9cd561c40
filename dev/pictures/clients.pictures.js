import { test } from './fixtures.js';

test('clients', async ({ app }) => {
  await app.signIn('owner');
  await app.openTab('Clients');
  await app.snap('clients-list');
  await app.press(/^Alexandria/);
  await app.snap('clients-record');
  await app.press('Details');
  await app.snap('clients-details');
  await app.press('Delete client');
  await app.snap('clients-delete');
  await app.press('Cancel');
  await app.press('Close');
  await app.press('Edit');
  await app.snap('clients-form');
  await app.press('Back');
  await app.press('Forms');
  await app.snap('clients-forms');
  await app.press(/Physiotherapy intake/);
  await app.snap('clients-intake');
  await app.press('Back');
  await app.press('Back');
  await app.type('Search clients', 'zzz');
  await app.snap('clients-no-match');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic, lineOf } from '../../../dev/testing/billing.js';
import { isOnAnInvoice } from './usage.js';

const api = await apiForTests();

const isTaxInUse = ({ id, hst }) =>
  isOnAnInvoice(api.database.db, { practiceId: id }, { taxRateId: hst.id });

test('finds a tax rate that a line carries', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.addInvoice();
  assert.equal(await isTaxInUse(clinic), true);
});

test('does not find a tax rate that no line carries', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.addInvoice({ lines: [lineOf('10')] });
  assert.equal(await isTaxInUse(clinic), false);
});

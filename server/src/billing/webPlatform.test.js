import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic, lineOf } from '../../../dev/testing/billing.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { pagesOf } from '../../../dev/testing/pdfText.js';

const api = await apiForTests();

/** 113.00, on a line that points to its tax rate and holds no copy of it. */
async function invoiceFromTheWeb() {
  const { owner, hst, addInvoice } = await createBillingClinic(api.url);
  const { id } = await addInvoice();
  const line = lineOf('100.00', { serviceId: null, taxRateId: hst.id });
  await api.query('update invoices set lines = $1 where id = $2', [
    JSON.stringify([line]),
    id,
  ]);
  return { owner, id };
}

test('lists an invoice whose lines do not name their tax', async () => {
  const { owner } = await invoiceFromTheWeb();
  const { items } = await bodyOf(owner.get('/invoices'));
  assert.equal(items[0].total, '113.00');
});

test('prints the stored tax when the lines do not name it', async () => {
  const { owner, id } = await invoiceFromTheWeb();
  const [page] = await pagesOf(await bodyOf(owner.get(`/invoices/${id}/pdf`)));
  assert.match(page, /Tax \$13\.00\s+Total \$113\.00/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic, lineOf } from '../../../dev/testing/billing.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();
const MARCH_20 = '2027-03-20T16:00:00.000Z';

/** In order: void, 63.00 left since February 17, 95.00 since the 18th, and a draft. */
async function clinicOnMarch20() {
  api.clock.set(MARCH_20);
  const clinic = await createBillingClinic(api.url);
  const invoiceOf = price => clinic.addInvoice({ lines: [lineOf(price)] });

  api.clock.set('2027-02-17T16:00:00.000Z');
  await clinic.take(
    await clinic.take(await invoiceOf('80.00'), 'mark-sent'),
    'void',
  );
  await clinic.pay(await invoiceOf('113.00'), '50.00');
  api.clock.set('2027-02-18T16:00:00.000Z');
  await clinic.take(await invoiceOf('95.00'), 'mark-sent');
  await invoiceOf('40.00');
  api.clock.set(MARCH_20);
  return clinic;
}

async function numbersIn({ owner }, query) {
  const { items } = await bodyOf(owner.get(`/invoices?${query}`));
  return items.map(invoice => Number(invoice.number));
}

test('counts on Home only what has been unpaid for more than 30 days', async () => {
  const { owner } = await clinicOnMarch20();
  assert.equal((await bodyOf(owner.get('/home'))).overdueInvoices, 1);
});

test('does not restart the 30 days when more is paid', async () => {
  const clinic = await clinicOnMarch20();
  const { items } = await bodyOf(clinic.owner.get('/invoices?status=overdue'));
  await clinic.pay(items[0], '1.00');
  assert.deepEqual(await numbersIn(clinic, 'status=overdue'), [2]);
});

test('leaves drafts and void invoices out of a client’s balance', async () => {
  const { owner, client } = await clinicOnMarch20();
  assert.deepEqual(await bodyOf(owner.get(`/clients/${client.id}/balance`)), {
    balance: '158.00',
    unpaidInvoices: 2,
    overdueInvoices: 1,
  });
});

test('gives a balance of 0.00 to a client with no invoices', async () => {
  const { owner, client } = await createBillingClinic(api.url);
  const { balance } = await bodyOf(owner.get(`/clients/${client.id}/balance`));
  assert.equal(balance, '0.00');
});

const LISTED = {
  all: [4, 3, 2, 1],
  unpaid: [3, 2],
  overdue: [2],
  draft: [4],
  void: [1],
  paid: [],
};

for (const [status, numbers] of Object.entries(LISTED)) {
  test(`lists ${status} invoices, newest first`, async () => {
    assert.deepEqual(
      await numbersIn(await clinicOnMarch20(), `status=${status}`),
      numbers,
    );
  });
}

test('continues a list from its cursor', async () => {
  const clinic = await clinicOnMarch20();
  const { nextCursor } = await bodyOf(clinic.owner.get('/invoices?limit=3'));
  assert.deepEqual(await numbersIn(clinic, `cursor=${nextCursor}`), [1]);
});

test('lists the invoices of one client', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.addInvoice();
  await clinic.addInvoice({ clientId: (await addClient(clinic.owner)).id });
  assert.deepEqual(
    await numbersIn(clinic, `clientId=${clinic.client.id}`),
    [1],
  );
});

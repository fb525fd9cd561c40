import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic, lineOf } from '../../../dev/testing/billing.js';

const api = await apiForTests();

test('issues an invoice on the date at the practice when it is marked as sent', async () => {
  api.clock.set('2027-01-07T03:00:00.000Z');
  const clinic = await createBillingClinic(api.url, { email: null });
  const { status, issuedOn } = await clinic.take(
    await clinic.addInvoice(),
    'mark-sent',
  );
  assert.deepEqual([status, issuedOn], ['sent', '2027-01-06']);
});

test('counts a zero total as paid at issue', async () => {
  const clinic = await createBillingClinic(api.url);
  const free = await clinic.addInvoice({ lines: [lineOf('0')] });
  assert.equal((await clinic.take(free, 'mark-sent')).status, 'paid');
});

for (const step of ['send', 'mark-sent', 'void']) {
  test(`refuses to ${step} an invoice that has changed since it was seen`, async () => {
    const clinic = await createBillingClinic(api.url);
    const seen = await clinic.addInvoice();
    const { id, version } = seen;
    await clinic.owner.patch(`/invoices/${id}`, {
      version,
      lines: [lineOf('900')],
    });
    assert.equal((await clinic.attempt(seen, step, { version })).status, 409);
  });
}

test('leaves nothing owed on a void invoice', async () => {
  const clinic = await createBillingClinic(api.url);
  const { status, balance } = await clinic.take(
    await clinic.addInvoice(),
    'void',
  );
  assert.deepEqual([status, balance], ['void', '0.00']);
});

test('does not revive a void invoice by marking it as sent', async () => {
  const clinic = await createBillingClinic(api.url);
  const voided = await clinic.take(await clinic.addInvoice(), 'void');
  assert.equal(
    (await clinic.attempt(voided, 'mark-sent')).body.code,
    'invoice_void',
  );
});

test('refuses to void an invoice that has a payment', async () => {
  const clinic = await createBillingClinic(api.url);
  const invoice = await clinic.pay(await clinic.addInvoice(), '10');
  assert.equal(
    (await clinic.attempt(invoice, 'void')).body.code,
    'invoice_has_payments',
  );
});

test('voids an invoice whose only payment was reversed', async () => {
  const clinic = await createBillingClinic(api.url);
  const invoice = await clinic.pay(await clinic.addInvoice(), '10');
  await clinic.reverse(invoice, invoice.payments[0]);
  assert.equal((await clinic.take(invoice, 'void')).status, 'void');
});

test('has the database refuse a change to issued lines', async () => {
  const clinic = await createBillingClinic(api.url);
  const { id } = await clinic.take(await clinic.addInvoice(), 'mark-sent');
  await assert.rejects(
    api.query(`update invoices set lines = '[]' where id = $1`, [id]),
    { where: /refuse_change/ },
  );
});

test('has the database refuse to delete an invoice', async () => {
  const clinic = await createBillingClinic(api.url);
  const { id } = await clinic.addInvoice();
  await assert.rejects(api.query('delete from invoices where id = $1', [id]), {
    where: /refuse_change/,
  });
});

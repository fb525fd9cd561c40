import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  createBillingClinic,
  lineOf,
  paymentOf,
} from '../../../dev/testing/billing.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { TEST_TODAY } from '../../../dev/testing/moment.js';
import { create } from '../../../dev/testing/records.js';

const api = await apiForTests();

async function owing113() {
  const clinic = await createBillingClinic(api.url);
  return { ...clinic, invoice: await clinic.addInvoice() };
}

test('issues a draft that takes a payment', async () => {
  const { invoice, pay } = await owing113();
  const { status, issuedOn } = await pay(invoice, '50.00');
  assert.deepEqual([status, issuedOn], ['partial', TEST_TODAY]);
});

test('leaves exactly nothing when a rounded total is paid', async () => {
  const { owner, addInvoice, pay } = await createBillingClinic(api.url);
  const gst = await create(owner, '/tax-rates', { name: 'GST', percent: '5' });
  const invoice = await addInvoice({
    lines: [lineOf('94.50', { qty: '1.75', taxRateId: gst.id })],
  });
  const { status, balance } = await pay(invoice, '173.65');
  assert.deepEqual([status, balance], ['paid', '0.00']);
});

test('refuses a cent more than the balance, and saves nothing', async () => {
  const { invoice, pay, attempt, reload } = await owing113();
  const before = await pay(invoice, '50.00');

  const { body } = await attempt(invoice, 'payments', paymentOf('63.01'));

  assert.equal(body.fields.amount, 'That is more than the balance of $63.00');
  assert.deepEqual(await reload(invoice), before);
});

test('refuses a payment of zero', async () => {
  const { invoice, attempt } = await owing113();
  const { body } = await attempt(invoice, 'payments', paymentOf('0'));
  assert.equal(body.fields.amount, 'Enter more than zero');
});

test('refuses a payment dated tomorrow', async () => {
  const { invoice, attempt } = await owing113();
  const { body } = await attempt(
    invoice,
    'payments',
    paymentOf('5', { receivedOn: '2027-01-07' }),
  );
  assert.match(body.fields.receivedOn, /future/);
});

test('refuses a payment on a void invoice', async () => {
  const { invoice, take, attempt } = await owing113();
  await take(invoice, 'void');
  const { body } = await attempt(invoice, 'payments', paymentOf('5'));
  assert.equal(body.code, 'invoice_void');
});

test('records a payment once however often it is sent', async () => {
  const { invoice, take, reload } = await owing113();
  const payment = paymentOf('50.00');

  await Promise.all([1, 2, 3].map(() => take(invoice, 'payments', payment)));

  const { payments, balance } = await reload(invoice);
  assert.deepEqual([payments.length, balance], [1, '63.00']);
});

test('accepts the retry of a payment that cleared the balance', async () => {
  const { invoice, take, attempt } = await owing113();
  const payment = paymentOf('113.00');
  await take(invoice, 'payments', payment);
  assert.equal((await attempt(invoice, 'payments', payment)).status, 201);
});

test('takes only as many simultaneous payments as the balance covers', async () => {
  const { invoice, attempt, reload } = await owing113();

  await Promise.all(
    Array.from({ length: 10 }, () =>
      attempt(invoice, 'payments', paymentOf('25')),
    ),
  );

  const { payments, balance } = await reload(invoice);
  assert.deepEqual([payments.length, balance], [4, '13.00']);
});

test('corrects a mistaken payment and keeps it as reversed', async () => {
  const { invoice, pay, reverse } = await owing113();
  const [mistake] = (await pay(invoice, '113.00')).payments;

  await reverse(invoice, mistake);
  const { status, balance, payments } = await pay(invoice, '13.00');

  assert.deepEqual([status, balance], ['partial', '100.00']);
  assert.deepEqual(
    payments.map(({ amount, reversalReason }) => [amount, reversalReason]),
    [
      ['113.00', 'Wrong amount'],
      ['13.00', null],
    ],
  );
});

test('reverses a payment once under simultaneous requests', async () => {
  const { invoice, pay, reverse, reload } = await owing113();
  await pay(invoice, '30');
  const [first] = (await pay(invoice, '70')).payments;

  await Promise.all([1, 2, 3].map(() => reverse(invoice, first)));

  assert.equal((await reload(invoice)).paid, '70.00');
});

test('does not reverse the payment of another invoice', async () => {
  const { invoice, pay, reverse, addInvoice } = await owing113();
  const [payment] = (await pay(invoice, '30')).payments;
  await assert.rejects(reverse(await addInvoice(), payment), /404/);
});

test('shows a payment and its reversal in Activity', async () => {
  const { owner, invoice, pay, reverse } = await owing113();
  await reverse(invoice, (await pay(invoice, '30')).payments[0]);

  const { items } = await bodyOf(owner.get('/activity'));

  assert.deepEqual(
    items.map(({ type, refId }) => [type, refId]),
    [
      ['payment_reversed', invoice.id],
      ['payment_recorded', invoice.id],
    ],
  );
});

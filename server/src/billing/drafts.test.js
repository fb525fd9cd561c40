import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic, lineOf } from '../../../dev/testing/billing.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addClient, create } from '../../../dev/testing/records.js';

const api = await apiForTests();

function edit({ owner }, { id, version }, changes) {
  return owner.patch(`/invoices/${id}`, { version, ...changes });
}

test('totals a new draft with its tax', async () => {
  const clinic = await createBillingClinic(api.url);
  const { status, subtotal, tax, total, balance } = await clinic.addInvoice();
  assert.deepEqual(
    [status, subtotal, tax, total, balance],
    ['draft', '100.00', '13.00', '113.00', '113.00'],
  );
});

test('makes one invoice from a create that is sent twice', async () => {
  const clinic = await createBillingClinic(api.url);
  const input = clinic.newInvoice();
  const first = await clinic.addInvoice(input);
  assert.deepEqual(await clinic.addInvoice(input), first);
});

test('leaves no gap for a refused create or a void invoice', async () => {
  const clinic = await createBillingClinic(api.url);
  const visit = await clinic.addVisit(clinic.owner, clinic.client);
  await api.query('insert into invoice_counters values ($1, 40)', [clinic.id]);
  const last = await clinic.addInvoice({ appointmentId: visit.id });

  await assert.rejects(clinic.addInvoice({ appointmentId: visit.id }));
  const voided = await clinic.take(await clinic.addInvoice(), 'void');
  const next = await clinic.addInvoice();

  assert.deepEqual(
    [last.number, voided.number, next.number],
    ['0041', '0042', '0043'],
  );
});

test('numbers simultaneous invoices without a gap or a repeat', async () => {
  const clinic = await createBillingClinic(api.url);
  const expected = Array.from({ length: 20 }, (_, index) => index + 1);
  const made = await Promise.all(expected.map(() => clinic.addInvoice()));
  assert.deepEqual(
    made
      .map(({ number }) => number)
      .sort()
      .map(Number),
    expected,
  );
});

test('bills a visit once, and points simultaneous creates to that invoice', async () => {
  const { owner, client, addVisit, newInvoice } = await createBillingClinic(
    api.url,
  );
  const visit = await addVisit(owner, client);

  const answers = await Promise.all(
    [1, 2, 3].map(() =>
      owner.post('/invoices', newInvoice({ appointmentId: visit.id })),
    ),
  );

  const [made, ...others] = answers.sort((a, b) => a.status - b.status);
  assert.deepEqual(
    others.map(({ body }) => [body.code, body.invoiceId]),
    Array(2).fill(['visit_billed', made.body.id]),
  );
});

test('lets a visit be billed again once its invoice is void', async () => {
  const clinic = await createBillingClinic(api.url);
  const { id: appointmentId } = await clinic.addVisit(
    clinic.owner,
    clinic.client,
  );
  await clinic.take(await clinic.addInvoice({ appointmentId }), 'void');

  const second = await clinic.addInvoice({ appointmentId });

  const { items } = await bodyOf(
    clinic.owner.get(`/invoices?appointmentId=${appointmentId}`),
  );
  assert.deepEqual(
    items.map(({ id }) => id),
    [second.id],
  );
});

test('follows the date of a visit that moves after it was billed', async () => {
  const clinic = await createBillingClinic(api.url);
  const { id, version } = await clinic.addVisit(clinic.owner, clinic.client);
  const invoice = await clinic.addInvoice({ appointmentId: id });

  await bodyOf(
    clinic.owner.patch(`/appointments/${id}`, {
      version,
      start: '2027-01-12T01:00:00.000Z',
    }),
  );

  assert.equal((await clinic.reload(invoice)).serviceDate, '2027-01-11');
});

test('refuses to bill one client for the visit of another', async () => {
  const { owner, addVisit, newInvoice } = await createBillingClinic(api.url);
  const visit = await addVisit(owner, await addClient(owner));
  const { body } = await owner.post(
    '/invoices',
    newInvoice({ appointmentId: visit.id }),
  );
  assert.match(body.fields.appointmentId, /another client/);
});

test('refuses a total of ten million', async () => {
  const { owner, newInvoice } = await createBillingClinic(api.url);
  const { body } = await owner.post(
    '/invoices',
    newInvoice({ lines: [lineOf('5000000', { qty: '2' })] }),
  );
  assert.match(body.fields.lines, /less than 10,000,000/);
});

test('keeps a sent invoice at its old tax rate when the rate changes', async () => {
  const clinic = await createBillingClinic(api.url);
  const { id, version } = await create(clinic.owner, '/tax-rates', {
    name: 'NS HST',
    percent: '15',
  });
  const lines = [lineOf('120.00', { taxRateId: id })];
  const sent = await clinic.take(await clinic.addInvoice({ lines }), 'send');

  await bodyOf(
    clinic.owner.patch(`/tax-rates/${id}`, { version, percent: '14' }),
  );

  assert.equal((await clinic.reload(sent)).total, '138.00');
  assert.equal((await clinic.addInvoice({ lines })).total, '136.80');
});

test('totals a draft again when its lines are edited', async () => {
  const clinic = await createBillingClinic(api.url);
  const { body } = await edit(clinic, await clinic.addInvoice(), {
    lines: [lineOf('40', { qty: '2' })],
  });
  assert.equal(body.total, '80.00');
});

test('refuses an edit to a draft that has changed since it was seen', async () => {
  const clinic = await createBillingClinic(api.url);
  const seen = await clinic.addInvoice();
  await edit(clinic, seen, { dueDate: '2027-03-01' });
  assert.equal(
    (await edit(clinic, seen, { dueDate: '2027-04-01' })).status,
    409,
  );
});

test('refuses an edit to an issued invoice', async () => {
  const clinic = await createBillingClinic(api.url);
  const sent = await clinic.take(await clinic.addInvoice(), 'mark-sent');
  const { body } = await edit(clinic, sent, { lines: [lineOf('1')] });
  assert.equal(body.code, 'invoice_locked');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../../dev/testing/apiForTests.js';
import {
  createBillingClinic,
  lineOf,
} from '../../../../dev/testing/billing.js';
import { bodyOf } from '../../../../dev/testing/caller.js';
import { pagesOf } from '../../../../dev/testing/pdfText.js';
import { create } from '../../../../dev/testing/records.js';

const api = await apiForTests();

async function read({ owner }, invoice, document = 'pdf') {
  return pagesOf(
    await bodyOf(owner.get(`/invoices/${invoice.id}/${document}`)),
  );
}

async function pageNaming(lastName) {
  const clinic = await createBillingClinic(api.url, {
    firstName: 'Jo',
    lastName,
  });
  const [page] = await read(clinic, await clinic.addInvoice());
  return page;
}

test('puts on a receipt all that an insurer asks for', async () => {
  const clinic = await createBillingClinic(api.url);
  await api.query(
    `update members set title = 'Physiotherapist', registration_number = 'PT-1420' where id = $1`,
    [clinic.owner.id],
  );
  const visit = await clinic.addVisit(clinic.owner, clinic.client, {
    start: '2027-01-04T15:00:00.000Z',
  });
  const invoice = await clinic.addInvoice({ appointmentId: visit.id });
  await clinic.pay(invoice, '50', { method: 'cheque', reference: '0317' });

  const [page] = await read(clinic, invoice, 'receipt');

  const facts = [
    'Birchwood Clinic',
    '210 Queen St W, Toronto',
    'Maëlle Côté',
    'Olivia Marsh',
    'Physiotherapist',
    'Registration no. PT-1420',
    'Physiotherapy Jan 4, 2027 1 $100.00 $100.00',
    'HST 13% $13.00',
    'Cheque Jan 6, 2027 $50.00',
    'Reference 0317',
    'Balance (CAD) $63.00',
  ];
  assert.deepEqual(
    facts.filter(fact => !page.includes(fact)),
    [],
  );
});

test('gives the address of the location where the visit was', async () => {
  const clinic = await createBillingClinic(api.url);
  const uptown = await create(clinic.owner, '/locations', {
    name: 'Uptown',
    address: '9 Yonge St',
  });
  const visit = await clinic.addVisit(clinic.owner, clinic.client, {
    locationId: uptown.id,
  });
  const [page] = await read(
    clinic,
    await clinic.addInvoice({ appointmentId: visit.id }),
  );
  assert.match(page, /9 Yonge St/);
});

test('says on a receipt that a prepaid visit was missed', async () => {
  const clinic = await createBillingClinic(api.url);
  const { id, version } = await clinic.addVisit(clinic.owner, clinic.client);
  const invoice = await clinic.addInvoice({ appointmentId: id });
  await clinic.pay(invoice, '50');
  await clinic.owner.post(`/appointments/${id}/status`, {
    status: 'noshow',
    version,
  });

  const [page] = await read(clinic, invoice, 'receipt');

  assert.match(page, /Missed visit/);
});

test('leaves a reversed payment off a receipt', async () => {
  const clinic = await createBillingClinic(api.url);
  const invoice = await clinic.pay(await clinic.addInvoice(), '77');
  await clinic.reverse(invoice, invoice.payments[0]);
  await clinic.pay(invoice, '20');
  const [page] = await read(clinic, invoice, 'receipt');
  assert.deepEqual(page.match(/Cash.*/g), ['Cash Jan 6, 2027 $20.00']);
});

test('has no receipt before anything is paid', async () => {
  const clinic = await createBillingClinic(api.url);
  await assert.rejects(
    read(clinic, await clinic.addInvoice(), 'receipt'),
    /404/,
  );
});

test('marks a void invoice as void', async () => {
  const clinic = await createBillingClinic(api.url);
  const [page] = await read(
    clinic,
    await clinic.take(await clinic.addInvoice(), 'void'),
  );
  assert.match(page, /Void, nothing is owed/);
});

test('runs a long invoice over numbered pages, and loses no line', async () => {
  const clinic = await createBillingClinic(api.url);
  const names = Array.from({ length: 60 }, (_, index) => `Item ${index}`);
  const lines = names.map(desc => lineOf('10', { desc }));

  const pages = await read(clinic, await clinic.addInvoice({ lines }));

  assert.deepEqual(pages.join().match(/Item \d+/g), names);
  assert.match(pages[1], /Service Date Qty Price Amount[^]*Page 2 of 3/);
});

for (const name of [
  'Łukasz Nguyễn',
  'Ṣadé Ɔsɛi',
  'Παπαδοπούλου',
  'Шевченко',
  '王秀英',
  'さくら',
  '김민준',
  'כהן',
  'حداد',
]) {
  test(`writes every letter of ${name}`, async () => {
    assert.match(await pageNaming(name), new RegExp(name));
  });
}

test('shows a letter that no font has by its Unicode number', async () => {
  assert.match(await pageNaming('Aᐃb'), /Jo A\[U\+1403\]b/);
});

test('wraps a name that is longer than its line', async () => {
  const page = await pageNaming('Z'.repeat(100));
  assert.equal(page.match(/Z/g).length, 100);
});

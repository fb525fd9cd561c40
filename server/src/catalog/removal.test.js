import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic } from '../../../dev/testing/billing.js';
import {
  addClient,
  create,
  createClinic,
} from '../../../dev/testing/records.js';

const api = await apiForTests();

async function clinicWithRetiredTax() {
  const clinic = await createClinic(api.url);
  const taxRate = await create(clinic.owner, '/tax-rates', {
    name: 'HST',
    percent: '13',
  });
  const taxed = await create(clinic.owner, '/services', {
    name: 'Massage',
    durationMin: 45,
    price: '90',
    taxRateId: taxRate.id,
  });
  await clinic.owner.delete(`/tax-rates/${taxRate.id}`);
  return { ...clinic, taxRate, taxed };
}

test('deletes a service that nothing uses', async () => {
  const { owner, service } = await createClinic(api.url);
  await owner.delete(`/services/${service.id}`);
  assert.equal((await owner.get(`/services/${service.id}`)).status, 404);
});

test('retires a service that has visits', async () => {
  const { owner, service, addVisit } = await createClinic(api.url);
  await addVisit(owner, await addClient(owner));
  await owner.delete(`/services/${service.id}`);
  assert.equal((await owner.get(`/services/${service.id}`)).body.active, false);
});

test('retires a location that weekly hours name', async () => {
  const { owner, location } = await createClinic(api.url);
  await create(owner, '/availability/hours', {
    weekdays: [1],
    start: '09:00',
    end: '17:00',
    locationId: location.id,
  });
  const { body } = await owner.delete(`/locations/${location.id}`);
  assert.deepEqual(body, { retired: true });
});

test('lets a service keep a tax rate that was retired', async () => {
  const { owner, taxed, taxRate } = await clinicWithRetiredTax();
  const { status } = await owner.patch(`/services/${taxed.id}`, {
    version: 1,
    price: '95',
    taxRateId: taxRate.id,
  });
  assert.equal(status, 200);
});

test('refuses a retired tax rate as a new choice', async () => {
  const { owner, service, taxRate } = await clinicWithRetiredTax();
  const { body } = await owner.patch(`/services/${service.id}`, {
    version: 1,
    taxRateId: taxRate.id,
  });
  assert.deepEqual(body.fields, { taxRateId: 'This tax rate is retired' });
});

test('brings a retired entry back', async () => {
  const { owner, taxRate } = await clinicWithRetiredTax();
  const { body } = await owner.patch(`/tax-rates/${taxRate.id}`, {
    version: 2,
    active: true,
  });
  assert.equal(body.active, true);
});

test('retires a tax rate that only an invoice uses', async () => {
  const { owner, hst, newInvoice } = await createBillingClinic(api.url);
  await owner.post('/invoices', newInvoice());
  const { body } = await owner.delete(`/tax-rates/${hst.id}`);
  assert.deepEqual(body, { retired: true });
});

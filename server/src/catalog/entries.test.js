import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  addClient,
  create,
  createClinic,
} from '../../../dev/testing/records.js';

const api = await apiForTests();

const newService = details => ({
  id: randomUUID(),
  name: 'Massage',
  durationMin: 45,
  price: '90.00',
  ...details,
});

const FIELDS_BY_PATH = {
  '/services': { name: 'Massage', durationMin: 45, price: '90.00' },
  '/locations': { name: 'Annex' },
  '/tax-rates': { name: 'HST', percent: '13' },
  '/holidays': { label: 'Family Day', date: '2027-02-15' },
};

for (const [path, fields] of Object.entries(FIELDS_BY_PATH)) {
  test(`refuses a practitioner who adds to ${path}`, async () => {
    const practitioner = await (
      await createClinic(api.url)
    ).addMember('practitioner');
    const { status } = await practitioner.post(path, {
      id: randomUUID(),
      ...fields,
    });
    assert.equal(status, 403);
  });

  test(`keeps ${path} from another practice`, async () => {
    const { id } = await create(
      (await createClinic(api.url)).owner,
      path,
      fields,
    );
    const { status } = await (
      await createClinic(api.url)
    ).owner.get(`${path}/${id}`);
    assert.equal(status, 404);
  });
}

test('lists services by name, a page at a time', async () => {
  const { owner } = await createClinic(api.url);
  await owner.post('/services', newService({ name: 'Yoga' }));
  await owner.post('/services', newService({ name: 'Acupuncture' }));

  const { body: first } = await owner.get('/services?limit=2');
  const { body: second } = await owner.get(
    `/services?limit=2&cursor=${first.nextCursor}`,
  );

  assert.deepEqual(
    [...first.items, ...second.items].map(service => service.name),
    ['Acupuncture', 'Physiotherapy', 'Yoga'],
  );
});

test('saves the same new service once', async () => {
  const { owner } = await createClinic(api.url);
  const service = newService();
  await owner.post('/services', service);
  const again = await owner.post('/services', service);
  assert.deepEqual([again.status, again.body.version], [201, 1]);
});

test('reads a price as it was typed', async () => {
  const { owner } = await createClinic(api.url);
  const { body } = await owner.post(
    '/services',
    newService({ price: '$1,250.5' }),
  );
  assert.equal(body.price, '1250.50');
});

test('refuses a length that is not whole minutes', async () => {
  const { owner } = await createClinic(api.url);
  const { body } = await owner.post(
    '/services',
    newService({ durationMin: '1.5' }),
  );
  assert.deepEqual(body.fields, {
    durationMin: 'Enter whole minutes from 5 to 720',
  });
});

test('reads a length that is typed with its unit', async () => {
  const { owner } = await createClinic(api.url);
  const service = await create(
    owner,
    '/services',
    newService({ durationMin: '50 min' }),
  );
  assert.equal(service.durationMin, 50);
});

test('adds a service that is not on offer yet', async () => {
  const { owner } = await createClinic(api.url);
  const service = await create(
    owner,
    '/services',
    newService({ active: false }),
  );
  assert.equal(service.active, false);
});

const PERCENTS = [
  ['9.975', '9.975'],
  ['9,975', '9.975'],
  ['9.975\u00a0%', '9.975'],
  ['.5', '0.500'],
  ['13.', '13.000'],
];

for (const [typed, stored] of PERCENTS) {
  test(`reads the percent "${typed}"`, async () => {
    const { owner } = await createClinic(api.url);
    const { percent } = await create(owner, '/tax-rates', {
      name: 'QST',
      percent: typed,
    });
    assert.equal(percent, stored);
  });
}

test('refuses another practice’s tax rate on a service', async () => {
  const theirs = await create(
    (await createClinic(api.url)).owner,
    '/tax-rates',
    FIELDS_BY_PATH['/tax-rates'],
  );
  const { owner } = await createClinic(api.url);
  const { status } = await owner.post(
    '/services',
    newService({ taxRateId: theirs.id }),
  );
  assert.equal(status, 404);
});

test('changes only the fields that were sent', async () => {
  const { owner, service } = await createClinic(api.url);
  const { body } = await owner.patch(`/services/${service.id}`, {
    version: 1,
    price: '110',
  });
  assert.deepEqual(body, { ...service, price: '110.00', version: 2 });
});

test('refuses a change to a version that has been replaced', async () => {
  const { owner, service } = await createClinic(api.url);
  await owner.patch(`/services/${service.id}`, { version: 1, price: '110' });
  const { status } = await owner.patch(`/services/${service.id}`, {
    version: 1,
    price: '120',
  });
  assert.equal(status, 409);
});

test('refuses to turn a location that has visits into a video one', async () => {
  const { owner, location, addVisit } = await createClinic(api.url);
  await addVisit(owner, await addClient(owner));
  const { body } = await owner.patch(`/locations/${location.id}`, {
    version: 1,
    isVirtual: true,
  });
  assert.deepEqual(Object.keys(body.fields), ['isVirtual']);
});

test('cancels no visit for a new holiday', async () => {
  const { owner, addVisit } = await createClinic(api.url);
  const visit = await addVisit(owner, await addClient(owner), {
    start: '2027-02-15T15:00:00.000Z',
  });
  await create(owner, '/holidays', { label: 'Family Day', date: '2027-02-15' });
  assert.equal(
    (await owner.get(`/appointments/${visit.id}`)).body.status,
    'booked',
  );
});

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { initialOf } from '@chicory/domain/clientIndex';
import { sortNameOf } from '@chicory/domain/search';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addClient, createClinic } from '../../../dev/testing/records.js';

const api = await apiForTests();

const stampsFor = member =>
  bodyOf(member.get('/sync/stamps?from=2027-01-01&to=2027-01-31'));

const changedKeys = (before, after) =>
  Object.keys({ ...before, ...after })
    .filter(key => before[key] !== after[key])
    .sort();

let clinic;
let client;
let visit;

/** The keys whose stamp the work changes for the owner. */
async function changedBy(work) {
  const before = await stampsFor(clinic.owner);
  await work();
  const after = await stampsFor(clinic.owner);
  return {
    days: changedKeys(before.days, after.days),
    initials: changedKeys(before.initials, after.initials),
  };
}

beforeEach(async () => {
  clinic = await createClinic(api.url);
  client = await addClient(clinic.owner);
  visit = await clinic.addVisit(clinic.owner, client);
  const other = await addClient(clinic.owner, { lastName: 'Reyes' });
  await clinic.addVisit(clinic.owner, other, { start: '2027-01-20T15:00:00Z' });
});

test('changes only the two days that a visit moves between', async () => {
  const changed = await changedBy(() =>
    api.query(
      `update appointments set start = start + '1 day', "end" = "end" + '1 day' where id = $1`,
      [visit.id],
    ),
  );

  assert.deepEqual(changed, {
    days: ['2027-01-06', '2027-01-07'],
    initials: [],
  });
});

test('changes the initial and the days of a renamed client', async () => {
  const changed = await changedBy(() =>
    api.query(`update clients set first_name = 'Mae' where id = $1`, [
      client.id,
    ]),
  );

  assert.deepEqual(changed, { days: ['2027-01-06'], initials: ['c'] });
});

test('changes every day that shows a renamed service', async () => {
  const changed = await changedBy(() =>
    api.query(`update services set name = 'Massage' where id = $1`, [
      clinic.service.id,
    ]),
  );

  assert.deepEqual(changed.days, ['2027-01-06', '2027-01-20']);
});

test('files a late evening visit under the practice’s date', async () => {
  const changed = await changedBy(() =>
    clinic.addVisit(clinic.owner, client, { start: '2027-02-01T04:00:00Z' }),
  );

  assert.deepEqual(changed.days, ['2027-01-31']);
});

test('stamps nothing outside a practitioner’s scope', async () => {
  const practitioner = await clinic.addMember('practitioner');

  assert.deepEqual(await stampsFor(practitioner), { days: {}, initials: {} });
});

test('refuses more days than a phone keeps', async () => {
  const { status } = await clinic.owner.get(
    '/sync/stamps?from=2027-01-01&to=2027-05-03',
  );

  assert.equal(status, 400);
});

test('pages through the clients of some initials, archived ones too', async () => {
  await addClient(clinic.owner, { lastName: 'Dubois' });
  await api.query('update clients set archived = true where id = $1', [
    client.id,
  ]);
  const path = '/sync/clients?from=c&to=d&limit=1';

  const first = await bodyOf(clinic.owner.get(path));
  const last = await bodyOf(
    clinic.owner.get(`${path}&cursor=${first.nextCursor}`),
  );

  assert.deepEqual(
    [first.items[0].lastName, last.items[0].lastName, last.nextCursor],
    ['Dubois', 'Côté', null],
  );
});

test('lists no client outside a practitioner’s scope', async () => {
  const practitioner = await clinic.addMember('practitioner');

  const { items } = await bodyOf(practitioner.get('/sync/clients?from=a&to=z'));

  assert.deepEqual(items, []);
});

for (const lastName of ['Émond', '(Unknown)', 'Жуков', '李']) {
  test(`files ${lastName} under the same initial as the phone`, async () => {
    const added = { firstName: 'Ana', lastName };

    const changed = await changedBy(() => addClient(clinic.owner, added));

    assert.deepEqual(changed.initials, [initialOf(sortNameOf(added))]);
  });
}

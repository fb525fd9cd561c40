import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createPractice } from '../../../dev/testing/practice.js';

const api = await apiForTests();

async function newTeam(...roles) {
  const practice = await createPractice(api.url);
  return Promise.all(roles.map(role => practice.addMember(role)));
}

const addHours = (member, details) =>
  member.post('/availability/hours', {
    id: randomUUID(),
    weekdays: [1],
    start: '09:00',
    end: '12:00',
    ...details,
  });

const addException = (member, details) =>
  member.post('/availability/exceptions', {
    id: randomUUID(),
    date: '2027-02-11',
    available: false,
    ...details,
  });

const availabilityOf = async member => (await member.get('/availability')).body;

test('adds the same hours to each chosen day', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await addHours(member, { weekdays: [5, 1, 3] });
  assert.deepEqual(
    body.hours.map(span => span.weekday),
    [1, 3, 5],
  );
});

test('takes a second span that starts as the first ends', async () => {
  const [member] = await newTeam('practitioner');
  await addHours(member);
  const { body } = await addHours(member, { start: '12:00', end: '17:00' });
  assert.equal(body.hours.length, 2);
});

test('names the span that new hours overlap', async () => {
  const [member] = await newTeam('practitioner');
  await addHours(member);
  const { body } = await addHours(member, {
    weekdays: [1, 2],
    start: '11:59',
    end: '17:00',
  });
  assert.equal(body.message, 'These hours overlap 09:00–12:00 on Monday.');
});

test('adds hours that are sent twice once', async () => {
  const [member] = await newTeam('practitioner');
  const id = randomUUID();
  await addHours(member, { id });
  const { body } = await addHours(member, { id });
  assert.equal(body.hours.length, 1);
});

test('refuses hours that end before they start', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await addHours(member, { end: '08:00' });
  assert.deepEqual(body.fields, { end: 'Choose an end after the start' });
});

test('reads an end of 00:00 as midnight', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await addHours(member, { end: '00:00' });
  assert.equal(body.hours[0].end, '24:00');
});

test('lets a span grow over its own old hours', async () => {
  const [member] = await newTeam('practitioner');
  const [span] = (await addHours(member)).body.hours;
  const { body } = await member.patch(`/availability/hours/${span.id}`, {
    ...span,
    end: '13:00',
  });
  assert.equal(body.end, '13:00');
});

test('refuses a change to a span that was changed meanwhile', async () => {
  const [member] = await newTeam('practitioner');
  const [span] = (await addHours(member)).body.hours;
  await member.patch(`/availability/hours/${span.id}`, {
    ...span,
    end: '13:00',
  });
  const { status } = await member.patch(`/availability/hours/${span.id}`, {
    ...span,
    end: '14:00',
  });
  assert.equal(status, 409);
});

test('lets an admin set a colleague’s hours', async () => {
  const [admin, colleague] = await newTeam('admin', 'practitioner');
  const { body } = await addHours(admin, { memberId: colleague.id });
  assert.equal(body.hours[0].memberId, colleague.id);
});

test('refuses a practitioner who sets a colleague’s hours', async () => {
  const [member, colleague] = await newTeam('practitioner', 'practitioner');
  assert.equal(
    (await addHours(member, { memberId: colleague.id })).status,
    403,
  );
});

test('refuses a practitioner who removes a colleague’s hours', async () => {
  const [member, colleague] = await newTeam('practitioner', 'practitioner');
  const [span] = (await addHours(colleague)).body.hours;
  assert.equal(
    (await member.delete(`/availability/hours/${span.id}`)).status,
    403,
  );
});

test('does not find a member of another practice', async () => {
  const [admin] = await newTeam('admin');
  const [stranger] = await newTeam('practitioner');
  assert.equal(
    (await addException(admin, { memberId: stranger.id })).status,
    404,
  );
});

test('adds an exception for each day of a vacation', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await addException(member, {
    date: '2027-02-27',
    lastDate: '2027-03-01',
  });
  assert.deepEqual(
    body.exceptions.map(({ date }) => date),
    ['2027-02-27', '2027-02-28', '2027-03-01'],
  );
});

test('removes a whole vacation at once', async () => {
  const [member] = await newTeam('practitioner');
  const id = randomUUID();
  await addException(member, { id, lastDate: '2027-02-14' });
  await member.delete(`/availability/exceptions/${id}`);
  assert.deepEqual((await availabilityOf(member)).exceptions, []);
});

test('refuses more than 92 days at a time', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await addException(member, { lastDate: '2027-05-14' });
  assert.deepEqual(body.fields, { lastDate: 'Add at most 92 days at a time' });
});

test('refuses extra hours that have no times', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await addException(member, { available: true });
  assert.deepEqual(body.fields, { start: 'Choose a time' });
});

test('keeps the location when a change names only the times', async () => {
  const [owner] = await newTeam('owner');
  const locationId = randomUUID();
  await owner.post('/locations', { id: locationId, name: 'Annex' });
  const [{ id, version }] = (await addHours(owner, { locationId })).body.hours;

  const { body } = await owner.patch(`/availability/hours/${id}`, {
    version,
    start: '10:00',
    end: '12:00',
  });
  assert.equal(body.locationId, locationId);
});

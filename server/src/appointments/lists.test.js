import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBookingDesk } from '../../../dev/testing/appointments.js';
import { bodyOf } from '../../../dev/testing/caller.js';

const api = await apiForTests();

async function idsOnEveryPage(member, path) {
  const ids = [];
  let cursor = '';
  do {
    const page = await bodyOf(member.get(`${path}&limit=2&cursor=${cursor}`));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('pages give each visit once, though several start together', async () => {
  const desk = await createBookingDesk(api);
  const visits = await Promise.all(
    Array.from({ length: 5 }, () =>
      desk.book('2027-02-10 10:00', { acceptClashes: true }),
    ),
  );
  assert.deepEqual(
    await idsOnEveryPage(desk.owner, '/appointments?from=2027-02-10'),
    visits.map(({ id }) => id).sort(),
  );
});

test('filters by practitioner', async () => {
  const desk = await createBookingDesk(api);
  const { id: memberId } = await desk.addMember('practitioner');
  await desk.book('2027-02-10 10:00');
  const theirs = await desk.book('2027-02-10 11:00', { memberId });
  assert.deepEqual(await desk.list(`memberId=${memberId}`), [theirs]);
});

test('keeps to open visits when asked', async () => {
  const desk = await createBookingDesk(api);
  await desk.setStatus(await desk.book('2027-02-10 10:00'), 'cancelled');
  const open = await desk.book('2027-02-10 11:00');
  assert.deepEqual(await desk.list('open=true'), [open]);
});

test('refuses a range that ends before it begins', async () => {
  const { owner } = await createBookingDesk(api);
  const { body } = await owner.get(
    '/appointments?from=2027-02-10&to=2027-02-09',
  );
  assert.deepEqual(body.fields, {
    to: 'The last date cannot be before the first',
  });
});

test('a client’s upcoming visits include the one under way, soonest first', async () => {
  const desk = await createBookingDesk(api);
  const later = await desk.book('2027-02-10 10:00');
  const underWay = await desk.book('2027-01-06 10:15');
  await desk.book('2027-01-05 10:00');
  assert.deepEqual(
    await idsOnEveryPage(
      desk.owner,
      `/clients/${desk.client.id}/appointments?when=upcoming`,
    ),
    [underWay.id, later.id],
  );
});

test('a client’s history holds past and cancelled visits, latest first', async () => {
  const desk = await createBookingDesk(api);
  const oldest = await desk.book('2026-12-01 10:00');
  const recent = await desk.book('2027-01-05 10:00');
  const cancelled = await desk.book('2027-02-10 10:00');
  await desk.setStatus(cancelled, 'cancelled');
  await desk.book('2027-02-11 10:00');
  assert.deepEqual(
    await idsOnEveryPage(
      desk.owner,
      `/clients/${desk.client.id}/appointments?when=history`,
    ),
    [cancelled.id, recent.id, oldest.id],
  );
});

test('the history of a client out of scope is not found', async () => {
  const desk = await createBookingDesk(api);
  await desk.book('2027-01-05 10:00');
  const practitioner = await desk.addMember('practitioner');
  const reply = await practitioner.get(
    `/clients/${desk.client.id}/appointments?when=history`,
  );
  assert.equal(reply.status, 404);
});

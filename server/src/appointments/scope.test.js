import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBookingDesk } from '../../../dev/testing/appointments.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();
const SLOT = '2027-02-10 10:00';

async function deskWithPractitioner() {
  const desk = await createBookingDesk(api);
  return { desk, practitioner: await desk.addMember('practitioner') };
}

test('a practitioner cannot open the visit of a client who is not theirs', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const visit = await desk.book(SLOT);
  assert.equal(
    (await practitioner.get(`/appointments/${visit.id}`)).status,
    404,
  );
});

test('a practitioner’s list holds their own visits and their clients’', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const { id: clientId } = await addClient(practitioner);
  await desk.book(SLOT);
  const own = await desk.book('2027-02-10 11:00', {
    clientId,
    memberId: practitioner.id,
  });
  const withColleague = await desk.book('2027-02-10 12:00', { clientId });
  assert.deepEqual(await desk.list('', practitioner), [own, withColleague]);
});

test('asking for a colleague’s calendar shows a practitioner no more', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  await desk.book(SLOT);
  assert.deepEqual(
    await desk.list(`memberId=${desk.owner.id}`, practitioner),
    [],
  );
});

test('a practitioner still sees a visit whose cancellation ended the tie', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const visit = await desk.book(SLOT, { memberId: practitioner.id });
  const { body } = await desk.setStatus(visit, 'cancelled', {}, practitioner);
  assert.deepEqual(await desk.list('', practitioner), [body]);
});

test('a practitioner cannot book a client they do not see', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const booking = desk.booking(SLOT, { memberId: practitioner.id });
  assert.equal((await practitioner.post('/appointments', booking)).status, 404);
});

test('a practitioner cannot book into a colleague’s calendar', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const booking = desk.booking(SLOT, {
    clientId: (await addClient(practitioner)).id,
  });
  assert.equal((await practitioner.post('/appointments', booking)).status, 403);
});

test('a practitioner cannot cancel their client’s visit with a colleague', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const visit = await desk.book(SLOT, {
    clientId: (await addClient(practitioner)).id,
  });
  assert.equal(
    (await desk.setStatus(visit, 'cancelled', {}, practitioner)).status,
    403,
  );
});

test('a practitioner cannot hand their visit to a colleague', async () => {
  const { desk, practitioner } = await deskWithPractitioner();
  const visit = await desk.book(SLOT, { memberId: practitioner.id });
  assert.equal(
    (await desk.change(visit, { memberId: desk.owner.id }, practitioner))
      .status,
    403,
  );
});

for (const field of ['clientId', 'memberId', 'serviceId', 'locationId']) {
  test(`a ${field} of another practice is not found`, async () => {
    const desk = await createBookingDesk(api);
    const foreign = (await createBookingDesk(api)).booking(SLOT);
    assert.equal(
      (await desk.request(SLOT, { [field]: foreign[field] })).status,
      404,
    );
  });
}

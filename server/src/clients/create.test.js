import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createPractice } from '../../../dev/testing/practice.js';
import { addClient } from '../../../dev/testing/records.js';

const api = await apiForTests();

const newClient = details => ({
  id: randomUUID(),
  firstName: 'Mael',
  lastName: 'Cotter',
  ...details,
});

async function newMember(role = 'practitioner') {
  return (await createPractice(api.url)).addMember(role);
}

test('makes the practitioner who adds a client their primary', async () => {
  const practitioner = await newMember();
  const client = await addClient(practitioner);
  assert.equal(client.primaryPractitionerId, practitioner.id);
});

test('leaves a client added by the front desk without a primary', async () => {
  const client = await addClient(await newMember('frontdesk'));
  assert.equal(client.primaryPractitionerId, null);
});

test('stores an email trimmed and in lower case', async () => {
  const client = await addClient(await newMember(), {
    email: ' Mael@Example.COM ',
  });
  assert.equal(client.email, 'mael@example.com');
});

test('stores a field left blank as null', async () => {
  const client = await addClient(await newMember(), {
    email: '',
    phone: ' ',
    dob: '',
  });
  assert.deepEqual(
    [client.email, client.phone, client.dob],
    [null, null, null],
  );
});

test('lets a family share an email and a phone', async () => {
  const member = await newMember();
  const shared = { email: 'family@example.com', phone: '416 555 0142' };
  await addClient(member, shared);
  const { status } = await member.post('/clients', newClient(shared));
  assert.equal(status, 201);
});

test('names each invalid field', async () => {
  const member = await newMember();
  const { body } = await member.post(
    '/clients',
    newClient({ firstName: ' ', dob: '1990-02-30' }),
  );
  assert.deepEqual(body.fields, {
    firstName: 'Enter a first name',
    dob: 'Enter a date that exists',
  });
});

test('refuses a birth date in the future', async () => {
  const member = await newMember();
  const { body } = await member.post(
    '/clients',
    newClient({ dob: '2027-01-07' }),
  );
  assert.deepEqual(body.fields, {
    dob: 'A date of birth cannot be in the future',
  });
});

test('saves the same create once, however often it is sent', async () => {
  const member = await newMember();
  const client = newClient();
  const replies = await Promise.all(
    [1, 2, 3].map(() => member.post('/clients', client)),
  );
  assert.deepEqual(
    replies.map(reply => reply.body.id),
    [client.id, client.id, client.id],
  );
  assert.equal((await member.get('/clients')).body.items.length, 1);
});

test('refuses a used id that comes with other content', async () => {
  const member = await newMember();
  const { id } = await addClient(member);
  const { body } = await member.post('/clients', newClient({ id }));
  assert.equal(body.code, 'id_taken');
});

test('refuses the same create from someone else', async () => {
  const client = newClient();
  await addClient(await newMember(), client);
  const { body } = await (await newMember()).post('/clients', client);
  assert.equal(body.code, 'id_taken');
});

test('writes an audit row for a new client', async () => {
  const member = await newMember();
  const client = await addClient(member);
  const rows = await api.query(
    'select action, actor_id from audit_log where ref_id = $1',
    [client.id],
  );
  assert.deepEqual(rows, [{ action: 'client.create', actor_id: member.id }]);
});

test('refuses the id of a client whom the web platform added', async () => {
  const owner = await (await createPractice(api.url)).addMember('owner');
  const [{ id }] = await api.query(
    "insert into clients (practice_id, first_name, last_name) values ($1, 'Ana', 'Reyes') returning id",
    [owner.practiceId],
  );
  const { status, body } = await owner.post('/clients', newClient({ id }));
  assert.deepEqual([status, body.code], [422, 'id_taken']);
});

test('adds a client to the sender’s practice, whichever one the body names', async () => {
  const practice = await createPractice(api.url);
  const other = await createPractice(api.url);
  const client = await addClient(await practice.addMember('owner'), {
    practiceId: other.id,
  });
  assert.equal(client.practiceId, practice.id);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { submitForm } from '../../../dev/testing/intake.js';
import { addNote } from '../../../dev/testing/notes.js';
import {
  addClient,
  create,
  createClinic,
} from '../../../dev/testing/records.js';
import { changeMember } from '../../../dev/testing/team.js';

const api = await apiForTests();

const addTask = (member, details) =>
  create(member, '/tasks', {
    title: 'Call back',
    dueAt: '2027-01-08',
    ...details,
  });
const setDone = (member, { id, version }, done) =>
  member.patch(`/tasks/${id}`, { version, done });

async function titles(member, query = '') {
  const { items } = await bodyOf(member.get(`/tasks?${query}`));
  return items.map(task => task.title);
}

test('lists open tasks with the soonest due first', async () => {
  const { owner } = await createClinic(api.url);
  await addTask(owner, { title: 'Later', dueAt: '2027-02-01' });
  await addTask(owner, { title: 'Sooner' });
  assert.deepEqual(await titles(owner), ['Sooner', 'Later']);
});

test('continues the list from its cursor', async () => {
  const { owner } = await createClinic(api.url);
  await addTask(owner, { title: 'Later', dueAt: '2027-02-01' });
  await addTask(owner);
  const { nextCursor } = await bodyOf(owner.get('/tasks?limit=1'));
  assert.deepEqual(await titles(owner, `cursor=${nextCursor}`), ['Later']);
});

test('moves a checked task to the done list', async () => {
  const { owner } = await createClinic(api.url);
  await setDone(owner, await addTask(owner), true);
  assert.deepEqual(
    [await titles(owner), await titles(owner, 'done=true')],
    [[], ['Call back']],
  );
});

test('takes the moment at which a task was done', async () => {
  const { owner } = await createClinic(api.url);
  const { id, version } = await addTask(owner);
  const doneAt = '2027-01-05T21:00:00.000Z';
  const { body } = await owner.patch(`/tasks/${id}`, { version, doneAt });
  assert.equal(body.doneAt, doneAt);
});

test('changes only the due date when that is all that is sent', async () => {
  const { owner } = await createClinic(api.url);
  const task = await addTask(owner);
  const dueAt = '2027-02-01';
  const { body } = await owner.patch(`/tasks/${task.id}`, {
    version: 1,
    dueAt,
  });
  assert.deepEqual(body, { ...task, dueAt, version: 2 });
});

test('refuses a change made from an older version', async () => {
  const { owner } = await createClinic(api.url);
  const task = await addTask(owner);
  await setDone(owner, task, true);
  assert.equal((await setDone(owner, task, false)).status, 409);
});

test('keeps a member’s tasks from everyone else', async () => {
  const clinic = await createClinic(api.url);
  const task = await addTask(await clinic.addMember('practitioner'));
  assert.equal((await setDone(clinic.owner, task, true)).status, 404);
});

test('refuses a link to a client outside the scope', async () => {
  const clinic = await createClinic(api.url);
  const client = await addClient(clinic.owner);
  const practitioner = await clinic.addMember('practitioner');
  await assert.rejects(
    addTask(practitioner, { linkType: 'client', linkId: client.id }),
    /404/,
  );
});

test('drops the name of a linked client who has left the scope', async () => {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner');
  const { id, version } = await addClient(practitioner);
  const task = await addTask(practitioner, { linkType: 'client', linkId: id });
  await clinic.owner.patch(`/clients/${id}`, {
    version,
    primaryPractitionerId: null,
  });
  assert.equal(
    (await practitioner.get(`/tasks/${task.id}`)).body.clientName,
    null,
  );
});

test('does not let an automatic task be checked off by hand', async () => {
  const clinic = await createClinic(api.url);
  await submitForm(clinic, await addClient(clinic.owner));
  const { items } = await bodyOf(clinic.owner.get('/tasks'));
  assert.equal(
    (await setDone(clinic.owner, items[0], true)).body.code,
    'automatic_task',
  );
});

test('asks no signature of a member who has moved to the front desk', async () => {
  const clinic = await createClinic(api.url);
  const member = await clinic.addMember('practitioner');
  await addNote(member, await addClient(member));
  await changeMember(clinic.owner, member, { role: 'frontdesk' });
  assert.deepEqual(await titles(member), []);
});

test('asks no review of a practitioner who no longer sees the client', async () => {
  const clinic = await createClinic(api.url);
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(practitioner);
  await submitForm(clinic, client);
  await clinic.owner.patch(`/clients/${client.id}`, {
    version: client.version,
    primaryPractitionerId: null,
  });
  assert.deepEqual(await titles(practitioner), []);
});

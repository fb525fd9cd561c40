import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createPractice } from '../../../dev/testing/practice.js';
import {
  addClient,
  create,
  createClinic,
} from '../../../dev/testing/records.js';
import { connectSocket } from '../../../dev/testing/sockets.js';
import { changeMember } from '../../../dev/testing/team.js';

const api = await apiForTests();

async function newTeam(...roles) {
  const practice = await createPractice(api.url);
  return Promise.all(roles.map(role => practice.addMember(role)));
}

test('lets a member set their own title', async () => {
  const [member] = await newTeam('practitioner');
  const { body } = await changeMember(member, member, {
    title: ' Physiotherapist ',
  });
  assert.equal(body.title, 'Physiotherapist');
});

test('refuses a practitioner who changes a colleague’s title', async () => {
  const [member, colleague] = await newTeam('practitioner', 'practitioner');
  assert.equal(
    (await changeMember(member, colleague, { title: 'Student' })).status,
    403,
  );
});

test('refuses a practitioner who widens their own access', async () => {
  const [member] = await newTeam('practitioner');
  assert.equal(
    (await changeMember(member, member, { seesAllClients: true })).status,
    403,
  );
});

test('shows every client to a practitioner who is granted them', async () => {
  const [admin, member] = await newTeam('admin', 'practitioner');
  const client = await addClient(admin);
  await changeMember(admin, member, { seesAllClients: true });
  assert.equal((await member.get(`/clients/${client.id}`)).status, 200);
});

test('lets the owner change a role', async () => {
  const [owner, member] = await newTeam('owner', 'practitioner');
  assert.equal(
    (await changeMember(owner, member, { role: 'admin' })).body.role,
    'admin',
  );
});

test('audits a change of role', async () => {
  const [owner, member] = await newTeam('owner', 'practitioner');
  await changeMember(owner, member, { role: 'admin' });
  const rows = await api.query(
    'select action from audit_log where ref_id = $1 and actor_id = $2',
    [member.id, owner.id],
  );
  assert.deepEqual(rows, [{ action: 'member.changeRole' }]);
});

test('refuses an admin who changes a role', async () => {
  const [admin, member] = await newTeam('admin', 'practitioner');
  assert.equal(
    (await changeMember(admin, member, { role: 'frontdesk' })).status,
    403,
  );
});

test('refuses an admin who deactivates an owner', async () => {
  const [admin, owner] = await newTeam('admin', 'owner', 'owner');
  assert.equal(
    (await changeMember(admin, owner, { active: false })).status,
    403,
  );
});

test('refuses an admin who reactivates an admin', async () => {
  const [admin, other] = await newTeam('admin', 'admin');
  await changeMember(admin, other, { active: false });
  assert.equal(
    (await changeMember(admin, other, { active: true })).status,
    403,
  );
});

test('refuses to demote the last owner', async () => {
  const [owner] = await newTeam('owner');
  assert.equal(
    (await changeMember(owner, owner, { role: 'admin' })).body.code,
    'last_owner',
  );
});

test('refuses to deactivate the last active owner', async () => {
  const [owner, formerOwner] = await newTeam('owner', 'owner');
  await changeMember(owner, formerOwner, { active: false });
  assert.equal(
    (await changeMember(owner, owner, { active: false })).body.code,
    'last_owner',
  );
});

test('keeps one owner when two step down at once', async () => {
  const owners = await newTeam('owner', 'owner');
  const replies = await Promise.all(
    owners.map(owner => changeMember(owner, owner, { role: 'admin' })),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422]);
});

test('refuses a deactivated member’s next call', async () => {
  const [admin, member] = await newTeam('admin', 'practitioner');
  await changeMember(admin, member, { active: false });
  assert.equal((await member.get('/clients')).status, 403);
});

test('closes a deactivated member’s socket', async context => {
  const [admin, member] = await newTeam('admin', 'practitioner');
  const { socket } = await connectSocket(api.url, member, context);
  const closing = once(socket, 'disconnect');
  await changeMember(admin, member, { active: false });
  const [reason] = await closing;
  assert.equal(reason, 'io server disconnect');
});

test('lists a member’s future visits as open work, and no past one', async () => {
  const { owner, addVisit } = await createClinic(api.url);
  const client = await addClient(owner);
  await addVisit(owner, client);
  const { id, start } = await addVisit(owner, client, {
    start: '2027-01-20T15:00:00.000Z',
  });

  const { body } = await owner.get(`/members/${owner.id}/open-work`);

  assert.deepEqual(body.visits, {
    total: 1,
    first: [{ id, at: start, clientName: 'Maëlle Côté' }],
  });
});

test('counts a member’s unsigned notes as open work', async () => {
  const [admin, member] = await newTeam('admin', 'practitioner');
  const [template] = (await member.get('/note-templates')).body.items;
  await create(member, '/notes', {
    clientId: (await addClient(member)).id,
    templateId: template.id,
  });

  const { body } = await admin.get(`/members/${member.id}/open-work`);

  assert.equal(body.unsignedNotes.total, 1);
});

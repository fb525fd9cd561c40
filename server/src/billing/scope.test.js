import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  createBillingClinic,
  lineOf,
  paymentOf,
} from '../../../dev/testing/billing.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { addClient, create } from '../../../dev/testing/records.js';

const api = await apiForTests();

async function withColleague() {
  const clinic = await createBillingClinic(api.url);
  return { ...clinic, colleague: await clinic.addMember('practitioner') };
}

/** The statuses that `caller` gets from every route that names the invoice. */
async function statusesFor(caller, { id, version, clientId, payments }) {
  const path = `/invoices/${id}`;
  const answers = await Promise.all([
    ...['', '/pdf', '/receipt'].map(end => caller.get(path + end)),
    ...['send', 'remind', 'send-receipt', 'mark-sent', 'void'].map(step =>
      caller.post(`${path}/${step}`),
    ),
    caller.patch(path, { version }),
    caller.post(`${path}/payments`, paymentOf('1')),
    caller.post(`${path}/payments/${payments[0].id}/reverse`, {
      reason: 'Mistake',
    }),
    caller.get(`/clients/${clientId}/balance`),
  ]);
  return [...new Set(answers.map(answer => answer.status))];
}

test('hides the invoice of a colleague’s client from a practitioner', async () => {
  const { colleague, addInvoice, pay } = await withColleague();
  const invoice = await pay(await addInvoice(), '10');
  assert.deepEqual(await statusesFor(colleague, invoice), [404]);
});

test('hides an invoice from another practice', async () => {
  const { addInvoice, pay } = await createBillingClinic(api.url);
  const invoice = await pay(await addInvoice(), '10');
  const other = await createBillingClinic(api.url);
  assert.deepEqual(await statusesFor(other.owner, invoice), [404]);
});

test('lists for a practitioner only the invoices of their own clients', async () => {
  const { colleague, addInvoice } = await withColleague();
  await addInvoice();
  const theirs = await addInvoice({
    clientId: (await addClient(colleague)).id,
  });

  const { items } = await bodyOf(colleague.get('/invoices'));

  assert.deepEqual(
    items.map(({ id }) => id),
    [theirs.id],
  );
});

test('leaves a colleague’s overdue invoice out of a practitioner’s count', async () => {
  const { owner, colleague, addInvoice, take } = await withColleague();
  const { id } = await take(await addInvoice(), 'mark-sent');
  await api.query(
    `update invoices set issued_on = '2026-01-01' where id = $1`,
    [id],
  );

  assert.equal((await bodyOf(owner.get('/home'))).overdueInvoices, 1);
  assert.equal((await bodyOf(colleague.get('/home'))).overdueInvoices, 0);
});

test('does not let a practitioner bill a colleague’s client', async () => {
  const { colleague, newInvoice } = await withColleague();
  assert.equal((await colleague.post('/invoices', newInvoice())).status, 404);
});

test('does not let a practitioner bill in a colleague’s name', async () => {
  const { owner, colleague, newInvoice } = await withColleague();
  const client = await addClient(colleague);
  const answer = await colleague.post(
    '/invoices',
    newInvoice({ clientId: client.id, memberId: owner.id }),
  );
  assert.equal(answer.status, 403);
});

test('lets the front desk bill any visit, in its practitioner’s name', async () => {
  const { owner, client, addMember, addVisit, newInvoice } =
    await createBillingClinic(api.url);
  const visit = await addVisit(owner, client);
  const invoice = await create(
    await addMember('frontdesk'),
    '/invoices',
    newInvoice({ appointmentId: visit.id }),
  );
  assert.equal(invoice.memberName, owner.name);
});

const FOREIGN_IDS = {
  'tax rate': other => ({ lines: [lineOf('5', { taxRateId: other.hst.id })] }),
  service: other => ({ lines: [lineOf('5', { serviceId: other.service.id })] }),
  practitioner: other => ({ memberId: other.owner.id }),
};

for (const [noun, detailsFrom] of Object.entries(FOREIGN_IDS)) {
  test(`refuses a ${noun} of another practice`, async () => {
    const { owner, newInvoice } = await createBillingClinic(api.url);
    const other = await createBillingClinic(api.url);
    const { body } = await owner.post(
      '/invoices',
      newInvoice(detailsFrom(other)),
    );
    assert.equal(body.message, `This ${noun} could not be found.`);
  });
}

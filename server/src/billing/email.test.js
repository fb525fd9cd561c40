import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic, lineOf } from '../../../dev/testing/billing.js';
import { bodyOf } from '../../../dev/testing/caller.js';
import { pagesOf } from '../../../dev/testing/pdfText.js';
import { create } from '../../../dev/testing/records.js';

const api = await apiForTests();
const BOUNCING = { email: 'gone@bounce.example' };

async function inboxOf({ client }) {
  await api.runJobs();
  return api.mailbox.sentTo(client.email);
}

test('emails an invoice with its PDF', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.take(await clinic.addInvoice(), 'send');

  const [{ subject, attachments }] = await inboxOf(clinic);

  assert.equal(subject, 'Invoice 0001 from Birchwood Clinic');
  assert.equal(attachments[0].filename, 'Invoice 0001.pdf');
  assert.match(
    (await pagesOf(attachments[0].content))[0],
    /Balance \(CAD\) \$113\.00/,
  );
});

test('shows the same rounded taxes in the list, the email and the PDF', async () => {
  const clinic = await createBillingClinic(api.url);
  const qst = await create(clinic.owner, '/tax-rates', {
    name: 'QST',
    percent: '9.975',
  });
  const lines = [
    lineOf('180.00', { taxRateId: qst.id }),
    lineOf('77.50', { taxRateId: clinic.hst.id }),
  ];
  await clinic.take(await clinic.addInvoice({ lines }), 'send');

  const { items } = await bodyOf(clinic.owner.get('/invoices'));
  const [{ text, attachments }] = await inboxOf(clinic);

  assert.equal(items[0].tax, '28.04');
  for (const shown of [text, (await pagesOf(attachments[0].content))[0]]) {
    assert.match(shown, /QST 9\.975%:? \$17\.96/);
    assert.match(shown, /HST 13%:? \$10\.08/);
  }
});

test('names the service only in the attachment', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.take(await clinic.addInvoice(), 'send');
  const [{ subject, text }] = await inboxOf(clinic);
  assert.doesNotMatch(subject + text, /Physiotherapy/);
});

test('sends one email for a request that is repeated', async () => {
  const clinic = await createBillingClinic(api.url);
  const invoice = await clinic.addInvoice();
  const request = { id: randomUUID(), version: invoice.version };

  await clinic.take(invoice, 'send', request);
  await clinic.take(invoice, 'send', request);

  assert.equal((await inboxOf(clinic)).length, 1);
});

test('reminds a client of what is left to pay', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.take(
    await clinic.pay(await clinic.addInvoice(), '50'),
    'remind',
  );
  const [{ text }] = await inboxOf(clinic);
  assert.match(text, /reminder[^]*Balance: \$63\.00/);
});

test('withdraws a waiting reminder once the invoice is paid', async () => {
  const clinic = await createBillingClinic(api.url);
  const invoice = await clinic.take(await clinic.addInvoice(), 'mark-sent');
  await clinic.take(invoice, 'remind');

  await clinic.pay(invoice, '113');

  assert.deepEqual(await inboxOf(clinic), []);
});

test('emails a receipt that shows the payment', async () => {
  const clinic = await createBillingClinic(api.url);
  await clinic.take(
    await clinic.pay(await clinic.addInvoice(), '113'),
    'send-receipt',
  );
  const [{ attachments }] = await inboxOf(clinic);
  assert.match(
    (await pagesOf(attachments[0].content))[0],
    /Receipt 0001[^]*Cash Jan 6, 2027 \$113\.00/,
  );
});

for (const step of ['remind', 'send-receipt']) {
  test(`refuses to ${step} for a draft`, async () => {
    const clinic = await createBillingClinic(api.url);
    const { body } = await clinic.attempt(await clinic.addInvoice(), step);
    assert.equal(body.code, 'nothing_to_send');
  });
}

test('keeps an invoice a draft when its client has no email', async () => {
  const clinic = await createBillingClinic(api.url, { email: null });
  const invoice = await clinic.addInvoice();

  const { body } = await clinic.attempt(invoice, 'send');

  assert.equal(body.code, 'no_email');
  assert.equal((await clinic.reload(invoice)).status, 'draft');
});

test('shows on the invoice an email that the mail server refused', async () => {
  const clinic = await createBillingClinic(api.url, BOUNCING);
  const invoice = await clinic.take(await clinic.addInvoice(), 'send');
  await api.runJobs();
  assert.equal((await clinic.reload(invoice)).emails[0].state, 'failed');
});

test('fails at once an email whose address was removed while it waited', async () => {
  const { owner, client, addInvoice, take, reload } = await createBillingClinic(
    api.url,
  );
  const invoice = await take(await addInvoice(), 'send');
  await bodyOf(
    owner.patch(`/clients/${client.id}`, {
      version: client.version,
      email: null,
    }),
  );

  await api.runJobs();

  assert.equal((await reload(invoice)).emails[0].state, 'failed');
});

test('gives the sender of a failed email a task', async () => {
  const clinic = await createBillingClinic(api.url, BOUNCING);
  const invoice = await clinic.take(await clinic.addInvoice(), 'send');
  await api.runJobs();

  const { items } = await bodyOf(clinic.owner.get('/tasks'));

  assert.deepEqual(
    items.map(task => task.linkId),
    [invoice.id],
  );
});

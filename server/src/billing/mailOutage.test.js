import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBillingClinic } from '../../../dev/testing/billing.js';
import { createMailer } from '../mail/mailer.js';

/** By address, how many more times the mail server answers "try again later". */
const deferrals = new Map();

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, session, done) {
    const left = deferrals.get(address);
    deferrals.set(address, left - 1);
    done(
      left > 0 ? Object.assign(new Error('Busy'), { responseCode: 451 }) : null,
    );
  },
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');
after(() => smtp.close());

const mailer = createMailer({
  url: `smtp://127.0.0.1:${listener.address().port}`,
  from: 'clinic@example.com',
});
const api = await apiForTests({ adapters: { mailer } });
const apiWithoutMail = await apiForTests({ adapters: { mailer: null } });

/** The email's state after each attempt, up to the one that settles it. */
async function statesWhenDeferred(times) {
  const clinic = await createBillingClinic(api.url);
  deferrals.set(clinic.client.email, times);
  const invoice = await clinic.take(await clinic.addInvoice(), 'send');

  const hurryJobs = () =>
    api.query(
      'update graphile_worker._private_jobs set run_at = now() where attempts < max_attempts returning id',
    );
  const states = [];
  while ((await hurryJobs()).length > 0) {
    await api.runJobs();
    states.push((await clinic.reload(invoice)).emails[0].state);
  }
  return states;
}

test('tries again until a busy mail server takes the email', async () => {
  assert.deepEqual(await statesWhenDeferred(2), ['queued', 'queued', 'sent']);
});

test('marks an email as failed after its eighth attempt', async () => {
  assert.deepEqual(await statesWhenDeferred(Infinity), [
    ...Array(7).fill('queued'),
    'failed',
  ]);
});

test('says that email is not set up when there is no mail server', async () => {
  const clinic = await createBillingClinic(apiWithoutMail.url);
  const { body } = await clinic.attempt(await clinic.addInvoice(), 'send');
  assert.equal(body.code, 'not_set_up');
});

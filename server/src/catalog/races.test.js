import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { createBookingDesk } from '../../../dev/testing/appointments.js';
import { createBillingClinic } from '../../../dev/testing/billing.js';
import { withConnection } from '../database/connect.js';

const api = await apiForTests();

async function isAnyQueryWaiting() {
  const waiting = await api.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return waiting.length > 0;
}

/** Begins to delete a row, makes the call, and commits once the call waits for it. */
function whileDeleting(table, id, call) {
  return withConnection(api.settings.DATABASE_URL, async connection => {
    await connection.query('begin');
    await connection.query(`delete from ${table} where id = $1`, [id]);

    let isAnswered = false;
    let isWaiting = false;
    const reply = call().finally(() => {
      isAnswered = true;
    });
    while (!isAnswered && !isWaiting) {
      isWaiting = await isAnyQueryWaiting();
    }

    await connection.query('commit');
    return reply;
  });
}

test('refuses an invoice whose tax rate is deleted at that moment', async () => {
  const { owner, hst, newInvoice } = await createBillingClinic(api.url);
  const reply = await whileDeleting('tax_rates', hst.id, () =>
    owner.post('/invoices', newInvoice()),
  );
  assert.equal(reply.status, 404);
});

test('refuses a booking whose service is deleted at that moment', async () => {
  const { service, request } = await createBookingDesk(api);
  const reply = await whileDeleting('services', service.id, () =>
    request('2027-02-10 10:00'),
  );
  assert.equal(reply.status, 404);
});

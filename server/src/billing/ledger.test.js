import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import {
  createBillingClinic,
  lineOf,
  paymentOf,
} from '../../../dev/testing/billing.js';
import { create } from '../../../dev/testing/records.js';

const api = await apiForTests();

// The expected figures are worked out here in whole numbers, apart from big.js.
const decimalOf = hundredths =>
  `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
const roundHalfUp = (value, divisor) => (value + divisor / 2n) / divisor;
const sumOf = values => values.reduce((total, value) => total + value, 0n);
const standing = ledger =>
  sumOf(ledger.filter(entry => !entry.isReversed).map(entry => entry.cents));

function centsOf({ hundredths, price, isTaxed }) {
  const exact = hundredths * price;
  const tax = isTaxed ? roundHalfUp(exact * 9975n, 10_000_000n) : 0n;
  return roundHalfUp(exact, 100n) + tax;
}

function statusOf(total, ledger) {
  const paid = standing(ledger);
  if (paid === 0n) {
    return ledger.length === 0 ? 'draft' : 'sent';
  }
  return paid === total ? 'paid' : 'partial';
}

const anyLines = fc.array(
  fc.record({
    hundredths: fc.bigInt(25n, 1200n),
    price: fc.bigInt(100n, 50_000n),
    isTaxed: fc.boolean(),
  }),
  { minLength: 1, maxLength: 5 },
);

const anySteps = fc.array(
  fc.oneof(
    fc.record({
      percentOfBalance: fc.constantFrom(0n, 7n, 33n, 60n, 100n, 101n),
    }),
    fc.record({ reverseIndex: fc.nat(2) }),
  ),
  { minLength: 3, maxLength: 8 },
);

async function applyStep(clinic, invoice, { total, ledger }, step) {
  if ('percentOfBalance' in step) {
    const balance = total - standing(ledger);
    const cents = (balance * step.percentOfBalance) / 100n;
    const payment = paymentOf(decimalOf(cents));
    await clinic.attempt(invoice, 'payments', payment);
    if (cents > 0n && cents <= balance) {
      ledger.push({ id: payment.id, cents });
    }
  } else if (ledger[step.reverseIndex]) {
    await clinic.reverse(invoice, ledger[step.reverseIndex]);
    ledger[step.reverseIndex].isReversed = true;
  }
}

test('holds totals and status through any run of payments and reversals', async () => {
  const clinic = await createBillingClinic(api.url);
  const qst = await create(clinic.owner, '/tax-rates', {
    name: 'QST',
    percent: '9.975',
  });
  const toLine = ({ hundredths, price, isTaxed }) =>
    lineOf(decimalOf(price), {
      qty: decimalOf(hundredths),
      taxRateId: isTaxed ? qst.id : null,
    });

  const holds = fc.asyncProperty(anyLines, anySteps, async (lines, steps) => {
    const invoice = await clinic.addInvoice({ lines: lines.map(toLine) });
    const total = sumOf(lines.map(centsOf));
    const ledger = [];

    for (const step of steps) {
      await applyStep(clinic, invoice, { total, ledger }, step);
      const now = await clinic.reload(invoice);
      const paid = standing(ledger);
      assert.deepEqual(
        [now.total, now.paid, now.balance],
        [total, paid, total - paid].map(decimalOf),
      );
      assert.equal(now.status, statusOf(total, ledger));
    }
  });
  await fc.assert(holds, { seed: 113, numRuns: 25 });
});

import { screen } from '@testing-library/react-native';
import { lineOf } from '../../dev/testing/billing';
import { bodyOf, create, openApp, press, type } from '../support';
import { createBillingClinic, openInvoice } from '../support/billing';
import { openVisit } from '../support/visits';

function openBlankEditor({ owner, client }) {
  return openApp(owner, {
    route: 'InvoiceForm',
    params: { clientId: client.id },
  });
}

async function addLine(choice) {
  await press('Add a line');
  await press(choice);
}

test.each([
  ['180.00', 'QST 9.975%', '$17.96'],
  ['77,50', 'HST 13%', '$10.08'],
])('shows the tax on %s at %s as it is typed', async (price, tax, expected) => {
  const clinic = await createBillingClinic();
  await create(clinic.owner, '/tax-rates', { name: 'QST', percent: '9.975' });
  await openBlankEditor(clinic);

  await addLine('Something else');
  await press(/^Tax/);
  await press(tax);
  await type('Price', price);

  expect(await screen.findByLabelText(`${tax}, ${expected}`)).toBeOnTheScreen();
});

test('saves a free-text line and opens the draft', async () => {
  await openBlankEditor(await createBillingClinic());

  await addLine('Something else');
  await type('Description', 'Report');
  await type('Quantity', '1.75');
  await type('Price', '$94.50');
  await press('Save invoice');

  expect(await screen.findByLabelText('Balance, $165.38')).toBeOnTheScreen();
});

test('asks for a line before it saves', async () => {
  await openBlankEditor(await createBillingClinic());
  await press('Save invoice');
  expect(await screen.findByText('Add at least one line')).toBeOnTheScreen();
});

test('bills a no-show as a missed visit', async () => {
  const clinic = await createBillingClinic();
  const visit = await clinic.addVisit(clinic.owner, clinic.client);
  await bodyOf(
    clinic.owner.post(`/appointments/${visit.id}/status`, {
      status: 'noshow',
      version: visit.version,
    }),
  );
  await openVisit({ ...clinic, visit });

  await press('Create invoice');

  expect(
    await screen.findByDisplayValue('Missed visit: Physiotherapy'),
  ).toBeOnTheScreen();
});

test('opens the invoice of a visit that is already billed', async () => {
  const clinic = await createBillingClinic();
  const visit = await clinic.addVisit(clinic.owner, clinic.client);
  await clinic.addInvoice({ appointmentId: visit.id });
  await openVisit({ ...clinic, visit });

  await press(/^Open invoice/);

  expect(await screen.findByText('Invoice 0001')).toBeOnTheScreen();
});

test('opens the invoice that a colleague made for the visit meanwhile', async () => {
  const clinic = await createBillingClinic();
  const visit = await clinic.addVisit(clinic.owner, clinic.client);
  await openVisit({ ...clinic, visit });
  await press('Create invoice');

  await clinic.addInvoice({ appointmentId: visit.id });
  await press('Save invoice');

  expect(await screen.findByLabelText('Balance, $113.00')).toBeOnTheScreen();
});

test('removes a line from a draft', async () => {
  const clinic = await createBillingClinic();
  await openInvoice(
    clinic,
    await clinic.addInvoice({ lines: [lineOf('100'), lineOf('25')] }),
  );

  await press('Edit');
  await press('Remove line 1');
  await press('Save invoice');

  expect(await screen.findByLabelText('Balance, $25.00')).toBeOnTheScreen();
});

/** The phone types a price of 80 while the web saves one of 60. */
async function diverge() {
  const clinic = await createBillingClinic();
  const { id, version } = await clinic.addInvoice();
  await openInvoice(clinic, { id });
  await press('Edit');
  await type('Price', '80');

  await bodyOf(
    clinic.owner.patch(`/invoices/${id}`, { version, lines: [lineOf('60')] }),
  );

  await screen.findByText('Updated elsewhere');
}

test('keeps what was typed when the draft changes elsewhere', async () => {
  await diverge();

  expect(screen.getByDisplayValue('80')).toBeOnTheScreen();
});

test('loads the changes made elsewhere when asked', async () => {
  await diverge();

  await press('Load their changes');
  expect(await screen.findByDisplayValue('60.00')).toBeOnTheScreen();
});

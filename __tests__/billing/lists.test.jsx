import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openApp, press, setNow, TEST_NOW } from '../support';
import { createBillingClinic, enterCash } from '../support/billing';

function openBillingTab({ owner, client }) {
  return openApp(owner, {
    route: 'Client',
    params: { clientId: client.id, tab: 'billing' },
  });
}

const findInvoices = () =>
  screen.findAllByRole('button', { name: /^Invoice \d/ });

test('opens the overdue invoices in one tap from Home', async () => {
  const clinic = await createBillingClinic();
  await setNow('2026-12-01T15:00:00.000Z');
  await clinic.take(await clinic.addInvoice(), 'mark-sent');
  await setNow(TEST_NOW);
  await clinic.take(await clinic.addInvoice(), 'mark-sent');
  await openApp(clinic.owner);

  await press('Unpaid 30+ days, 1');

  const cards = await findInvoices();
  expect(cards).toHaveLength(1);
  expect(cards[0]).toHaveTextContent(/0001/);
});

test.each([
  ['2027-01-05', 'Overdue'],
  ['2027-01-06', 'Sent'],
])('on January 6, shows an invoice due %s as %s', async (dueDate, status) => {
  const clinic = await createBillingClinic();
  await clinic.take(await clinic.addInvoice({ dueDate }), 'mark-sent');

  await openApp(clinic.owner, { route: 'Invoices' });

  const [card] = await findInvoices();
  expect(card).toHaveTextContent(status, { exact: false });
});

test('filters the list by status', async () => {
  const clinic = await createBillingClinic();
  await clinic.addInvoice();
  await openApp(clinic.owner, {
    route: 'Invoices',
    params: { filter: 'paid' },
  });
  await screen.findByText('No paid invoices');

  await press('Drafts');

  expect(await findInvoices()).toHaveLength(1);
});

test('leads from an empty Billing tab to the client’s first invoice', async () => {
  await openBillingTab(await createBillingClinic());

  await press('New invoice');
  await press('Add a line');
  await press('Physiotherapy');
  await press('Save invoice');

  expect(await screen.findByLabelText('Balance, $100.00')).toBeOnTheScreen();
});

test('shows the client’s new balance on coming back from a payment', async () => {
  const clinic = await createBillingClinic();
  await clinic.take(await clinic.addInvoice(), 'mark-sent');
  await clinic.take(await clinic.addInvoice(), 'mark-sent');
  await openBillingTab(clinic);

  await press(/^Invoice 0001/);
  await enterCash('26');
  await press('Save payment');
  await press('Not now');
  await press('Back');

  expect(await screen.findByLabelText('Balance, $200.00')).toBeOnTheScreen();
});

test('a pull brings the client’s balance up to date', async () => {
  const clinic = await createBillingClinic();
  const invoice = await clinic.take(await clinic.addInvoice(), 'mark-sent');
  const app = await openBillingTab(clinic);
  await screen.findByLabelText('Balance, $113.00');
  // Starting the socket again and stopping it leaves the app without one.
  app.services.socket.start()();
  await clinic.pay(invoice, '50');

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByLabelText('Balance, $63.00')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support';
import {
  createBillingClinic,
  openInvoice,
  subjectsSentTo,
} from '../support/billing';

async function openDraft(clientDetails) {
  const clinic = await createBillingClinic(clientDetails);
  const invoice = await clinic.addInvoice();
  return { clinic, invoice, app: await openInvoice(clinic, invoice) };
}

async function openSent() {
  const clinic = await createBillingClinic();
  await openInvoice(
    clinic,
    await clinic.take(await clinic.addInvoice(), 'mark-sent'),
  );
  return clinic;
}

async function askToVoid() {
  await press('Void invoice');
  await screen.findByText('Void this invoice?');
  await press('Void invoice');
}

test('emails a draft and shows that it went', async () => {
  const { clinic } = await openDraft();

  await press('Send invoice');
  await press('Email invoice');

  expect(await screen.findByText('Emailed')).toBeOnTheScreen();
  expect(await subjectsSentTo(clinic.client)).toEqual([
    'Invoice 0001 from Birchwood Clinic',
  ]);
});

test('shows an email that was not delivered', async () => {
  await openDraft({ email: 'gone@bounce.example' });
  await press('Send invoice');
  await press('Email invoice');
  expect(
    await screen.findByText('The invoice was not delivered'),
  ).toBeOnTheScreen();
});

test('offers to mark as sent for a client with no email', async () => {
  await openDraft({ email: null });

  await press('Send invoice');
  await screen.findByText('No email address');
  await press('Mark as sent');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('offers no Edit once an invoice is sent', async () => {
  await openSent();

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('reminds the client of an unpaid invoice', async () => {
  const clinic = await openSent();

  await press('Remind');
  await press('Email reminder');

  await screen.findByText('Emailed');
  expect(await subjectsSentTo(clinic.client)).toEqual([
    'Reminder: invoice 0001 from Birchwood Clinic',
  ]);
});

test('voids an invoice once the prompt passes', async () => {
  await openDraft();
  await askToVoid();
  expect(await screen.findByText('Void')).toBeOnTheScreen();
});

test('voids nothing when the prompt fails', async () => {
  const { clinic, invoice, app } = await openDraft();
  app.device.unlock.answerNext('failed');

  await askToVoid();

  await screen.findByText(/Not confirmed/);
  expect((await clinic.reload(invoice)).status).toBe('draft');
});

test('shares the PDF of a receipt', async () => {
  const clinic = await createBillingClinic();
  const { device } = await openInvoice(
    clinic,
    await clinic.pay(await clinic.addInvoice(), '113'),
  );

  await press('View or share receipt');
  await press('Share');

  await waitFor(() => expect(device.share.shared).toHaveLength(1));
  const [{ path }] = device.share.shared;
  expect(path).toMatch(/Receipt 0001\.pdf$/);
  expect(
    String.fromCharCode(
      ...new Uint8Array(await device.files.readBytes(path, 0, 4)),
    ),
  ).toBe('%PDF');
});

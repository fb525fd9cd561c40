import { screen } from '@testing-library/react-native';
import { press } from '../support';
import {
  createBillingClinic,
  enterCash,
  openInvoice,
} from '../support/billing';

test('leaves 63.00 of 113.00 after a cash payment of 50.00', async () => {
  const clinic = await createBillingClinic();
  await openInvoice(clinic, await clinic.addInvoice());

  await enterCash('50.00');
  await press('Save payment');
  await press('Not now');

  expect(await screen.findByLabelText('Balance, $63.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, $113.00')).toBeOnTheScreen();
  expect(screen.getByText('Partial')).toBeOnTheScreen();
});

test('refuses 70.00 on a balance of 63.00, and saves nothing', async () => {
  const clinic = await createBillingClinic();
  const invoice = await clinic.pay(await clinic.addInvoice(), '50.00');
  await openInvoice(clinic, invoice);

  await enterCash('70.00');
  await press('Save payment');

  expect(
    await screen.findByText('That is more than the balance of $63.00'),
  ).toBeOnTheScreen();
  expect(await clinic.reload(invoice)).toEqual(invoice);
});

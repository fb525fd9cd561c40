import { canTakePayment } from '@chicory/domain/invoices';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { Notice } from '../../../components/common';
import useMoney from '../useMoney';
import EmailSheet from './EmailSheet';
import PaymentSheet from './PaymentSheet';

/**
 * Takes a payment, then offers its receipt. The invoice says when the payment
 * is recorded, so this moves on even if the reply to it was lost.
 */
export default function PaymentSteps({ invoice, onClose }) {
  const money = useMoney();
  const [paymentId] = useState(() => uuid());
  const recorded = invoice.payments.find(({ id }) => id === paymentId);

  if (!recorded) {
    return (
      <PaymentSheet invoice={invoice} paymentId={paymentId} onClose={onClose} />
    );
  }
  return (
    <EmailSheet invoice={invoice} kind="receipt" onClose={onClose}>
      <Notice
        tone="green"
        title={`${money(recorded.amount)} recorded`}
        message={
          canTakePayment(invoice)
            ? `${money(invoice.balance)} is left to pay.`
            : 'This invoice is paid in full.'
        }
      />
    </EmailSheet>
  );
}

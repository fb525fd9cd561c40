import { canEmail, canTakePayment, canVoid } from '@chicory/domain/invoices';
import EmailSheet from './EmailSheet';
import MarkSentSheet from './MarkSentSheet';
import PaymentSteps from './PaymentSteps';
import VoidSheet from './VoidSheet';

const email = (kind, label, icon) => ({
  kind,
  label,
  icon,
  Sheet: EmailSheet,
  isAllowed: invoice => canEmail(invoice, kind),
});

/** What can be done with an invoice, each with the sheet that does it. */
export const ACTIONS = {
  pay: {
    label: 'Record payment',
    Sheet: PaymentSteps,
    isAllowed: canTakePayment,
  },
  invoice: email('invoice', 'Send invoice', 'email-outline'),
  reminder: email('reminder', 'Remind', 'bell-outline'),
  receipt: email('receipt', 'Send receipt', 'email-check-outline'),
  markSent: {
    label: 'Mark as sent',
    icon: 'check',
    Sheet: MarkSentSheet,
    isAllowed: ({ status }) => status === 'draft',
  },
  void: {
    label: 'Void invoice',
    icon: 'cancel',
    danger: true,
    Sheet: VoidSheet,
    isAllowed: canVoid,
  },
};

/** The likeliest steps, with the main one last. */
const NEXT_BY_STATUS = {
  draft: [ACTIONS.invoice, ACTIONS.pay],
  sent: [ACTIONS.reminder, ACTIONS.pay],
  partial: [ACTIONS.reminder, ACTIONS.pay],
  paid: [ACTIONS.receipt],
  void: [],
};

export function actionsFor(invoice) {
  const isAllowed = action => action.isAllowed(invoice);
  const next = NEXT_BY_STATUS[invoice.status].filter(isAllowed);
  const others = Object.values(ACTIONS).filter(
    action => isAllowed(action) && !next.includes(action),
  );
  return { next, others };
}

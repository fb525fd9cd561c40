import { formatDate } from '@chicory/domain/dates';
import { canTakePayment } from '@chicory/domain/invoices';
import BalanceCard from '../BalanceCard';
import useMoney from '../useMoney';
import useShownStatus from '../useShownStatus';

export default function InvoiceSummary({ invoice }) {
  const money = useMoney();
  const status = useShownStatus(invoice);
  const facts = [
    ['Total', money(invoice.total)],
    ['Received', money(invoice.paid)],
    canTakePayment(invoice) && ['Due', formatDate(invoice.dueDate)],
  ];
  return (
    <BalanceCard
      balance={invoice.balance}
      status={status}
      facts={facts.filter(Boolean)}
    />
  );
}
